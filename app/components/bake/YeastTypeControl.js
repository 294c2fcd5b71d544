import { useTranslation } from 'react-i18next'

import { YEAST_TYPES } from '../../domain/yeast'
import { SegmentedControl } from '../core/SegmentedControl'

export function YeastTypeControl(controlProps) {
  const { t } = useTranslation()
  return <SegmentedControl {...controlProps} options={YEAST_TYPES} getOptionLabel={type => t(`yeast.option.${type}`)} />
}
