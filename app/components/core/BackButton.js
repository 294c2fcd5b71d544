import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconButton } from './IconButton'

export function BackButton(iconButtonProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton {...iconButtonProps} icon='arrow-left' label={t('common.back')} onPress={() => navigation.goBack()} />
  )
}
