import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { IconButton } from '../core/IconButton'
import { Row } from '../core/Row'

export function HomeHeader() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()

  return (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      <AppText role='heading' variant='headline'>
        <AppText variant='headline' color='accent'>
          Pan
        </AppText>
        etto
      </AppText>
      <IconButton
        icon='cog-outline'
        color='textMuted'
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs, paddingLeft: SPACING.lg },
})
