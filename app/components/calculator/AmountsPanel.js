import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { calculateDough } from '../../domain/dough'
import { listIngredients } from '../../domain/ingredients'
import { getYeastFractionDigits } from '../../domain/yeast'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { YeastAlternatives } from '../bake/YeastAlternatives'
import { AppText } from '../core/AppText'
import { Box } from '../core/Box'
import { Card } from '../core/Card'

// The largest type at which the amounts of 20 × 400 g fit on one line, by the number of ingredients.
const REGULAR_VARIANTS = { 3: 'headline', 4: 'title' }
const NARROW_VARIANTS = { 3: 'title', 4: 'subtitle' }

export const AmountsPanel = observer(function AmountsPanel({ recipe }) {
  const { t } = useTranslation()
  const { settings } = useRootStore().calculatorStore
  const dough = calculateDough(settings, recipe.oilPct)
  const ingredients = listIngredients(dough)
  const variant = (useIsNarrow() ? NARROW_VARIANTS : REGULAR_VARIANTS)[ingredients.length]
  const yeastName = t(`yeast.name.${settings.yeastType}`)

  return (
    <Box fill='surface' style={styles.band}>
      <Card fill='surfaceRaised' style={styles.card}>
        <View style={styles.ingredients}>
          {ingredients.map(({ name, ...weight }) => (
            <View key={name} style={styles.ingredient}>
              <Weight {...weight} label={t(`ingredient.${name}`)} variant={variant} />
              <AppText aria-hidden variant='caption' color='textMuted'>
                {t(`ingredient.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
        <Divider bold style={styles.inset} />
        <View style={[styles.inset, styles.yeast]}>
          <Weight
            label={yeastName}
            weightG={dough.yeastG}
            fractionDigits={getYeastFractionDigits(dough.yeastG)}
            variant={variant}
            color='primary'
          />
          <View style={styles.yeastText}>
            <AppText aria-hidden variant='captionBold'>
              {yeastName}
            </AppText>
            <YeastAlternatives yeastType={settings.yeastType} yeastGByType={dough.yeastGByType} />
          </View>
        </View>
      </Card>
    </Box>
  )
})

function Weight({ label, weightG, fractionDigits, variant, color }) {
  const formatter = useFormatter()

  return (
    <View
      accessible
      aria-label={`${label}: ${formatter.formatQuantity(weightG, 'g', fractionDigits)}`}
      style={styles.weight}
    >
      <AppText variant={variant} color={color}>
        {formatter.formatNumber(weightG, fractionDigits)}
      </AppText>
      <AppText variant='caption' color='textMuted'>
        g
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: 10 },
  inset: { marginHorizontal: SPACING.md },
  ingredients: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  ingredient: { flexGrow: 1, alignItems: 'center' },
  weight: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  yeast: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  yeastText: { flex: 1 },
})
