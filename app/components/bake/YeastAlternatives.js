import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { YEAST_TYPES } from '../../domain/yeast'
import { AppText } from '../core/AppText'

/** The yeast amount converted into the two types other than `yeastType`. */
export function YeastAlternatives({ yeastType, yeastGByType, align }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [first, second] = YEAST_TYPES.filter(type => type !== yeastType).map(type =>
    t(`yeast.amount.${type}`, { amount: formatter.formatYeast(yeastGByType[type]) }),
  )

  return (
    <AppText variant='caption' color='textMuted' align={align}>
      {t('yeast.alternatives', { first, second })}
    </AppText>
  )
}
