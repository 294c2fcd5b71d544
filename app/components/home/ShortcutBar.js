import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsNarrow } from '../../hooks/useIsNarrow'
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Box } from '../core/Box'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'

/** Floats over the bottom of Home. `onHeightChange` receives the height that it covers. */
export function ShortcutBar({ onHeightChange }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const paddingHorizontal = useIsNarrow() ? SPACING.lg : SPACING.xxl

  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingHorizontal, paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg) }]}
    >
      <Box fill='surfaceRaised' style={styles.bar}>
        <Shortcut screenName='Recipes' icon='book-open-page-variant-outline' label={t('recipes.title')} />
        <Shortcut screenName='Calculator' icon='scale-balance' label={t('calculator.title')} />
        <Shortcut screenName='History' icon='history' label={t('history.title')} />
      </Box>
    </View>
  )
}

function Shortcut({ screenName, icon, label }) {
  const navigation = useNavigation()

  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate(screenName)} style={styles.shortcut}>
      <Icon name={icon} color='primary' />
      <AppText variant='caption'>{label}</AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  shortcut: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
})
