import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { RADIUS, SPACING } from '../../style/tokens'
import { AmountList } from '../bake/AmountList'
import { AppText } from '../core/AppText'
import { Box } from '../core/Box'
import { StatsCard } from '../core/StatsCard'
import { CatalogImage } from '../recipe/CatalogImage'
import { BakeOutcome } from './BakeOutcome'

const MAX_SERIF_NOTE_LENGTH = 160

export function BakeSummary({ bake }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const titleVariant = useIsNarrow() ? 'title' : 'headline'
  const { inputs } = bake

  return (
    <>
      <View style={styles.introduction}>
        <CatalogImage imageUrl={bake.recipe.imageUrl} style={styles.image} />
        <View style={styles.title}>
          <AppText variant={titleVariant}>{formatter.formatTitle(bake.recipe)}</AppText>
          <BakeOutcome bake={bake} starSize={24} tagTone='neutral' />
        </View>
      </View>
      {Boolean(bake.note) && (
        <Box stroke='accent' style={styles.note}>
          <AppText variant={bake.note.length > MAX_SERIF_NOTE_LENGTH ? 'body' : 'subtitle'} selectable>
            {bake.note}
          </AppText>
        </Box>
      )}
      <StatsCard
        stats={[
          { label: t('field.pizzaCount'), value: formatter.formatPortions(inputs) },
          { label: t('field.hydrationPct'), value: formatter.formatQuantity(inputs.hydrationPct, '%') },
          {
            label: t('history.atRoomTemp', { roomTemp: formatter.formatTemperature(inputs.roomTempC) }),
            value: formatter.formatQuantity(inputs.riseHours, 'h'),
          },
        ]}
      />
      <AmountList bake={bake} />
    </>
  )
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  image: { width: '30%', aspectRatio: 1, borderRadius: RADIUS.card },
  title: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs },
  note: { borderLeftWidth: 3, paddingLeft: 14 },
})
