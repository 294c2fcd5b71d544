import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useCardImageStyle } from '../../hooks/useCardImageStyle'
import { STEP_ILLUSTRATIONS } from '../../style/illustrations'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Box } from '../core/Box'
import { Button } from '../core/Button'
import { CatalogImage } from '../recipe/CatalogImage'

export function NextBakeCard({ onStart }) {
  const { t } = useTranslation()

  return (
    <Box fill='surface' style={styles.card}>
      <CatalogImage fallbackSource={STEP_ILLUSTRATIONS.get('proof')} style={useCardImageStyle()} />
      <View style={styles.body}>
        <AppText role='heading' variant='title'>
          {t('home.nextBake')}
        </AppText>
        <Button label={t('home.start')} onPress={onStart} />
      </View>
    </Box>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
})
