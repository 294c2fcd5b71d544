import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'

export function ReadinessCue({ text }) {
  const { t } = useTranslation()

  return (
    <Card fill='successContainer' style={styles.card}>
      <Icon name='eye-outline' color='success' size={20} />
      <AppText color='success' style={styles.text}>
        <AppText variant='bodyBold' color='success'>
          {t('guide.readyWhen')}
        </AppText>{' '}
        {text}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
})
