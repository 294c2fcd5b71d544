import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Row } from '../core/Row'
import { Touchable } from '../core/Touchable'
import { CatalogImage } from '../recipe/CatalogImage'
import { BakeOutcome } from './BakeOutcome'

export function BakeRow({ bake, ...touchableProps }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const navigation = useNavigation()
  const title = formatter.formatTitle(bake.recipe)
  const date = formatter.formatDate(Date.parse(bake.finishedAt))
  const amounts = [
    formatter.formatPortions(bake.inputs),
    formatter.formatQuantity(bake.inputs.hydrationPct, '%'),
    formatter.formatQuantity(bake.inputs.riseHours, 'h'),
  ].join(' · ')
  const rating = bake.rating && t('rating.stars', { count: bake.rating })
  const outcome = bake.status === 'abandoned' ? t('history.abandoned') : rating

  return (
    <Touchable
      aria-label={[title, date, amounts, outcome].filter(Boolean).join(', ')}
      fill='surface'
      onPress={() => navigation.navigate('BakeSummary', { bakeId: bake.id })}
      {...touchableProps}
      style={styles.row}
    >
      <CatalogImage imageUrl={bake.recipe.imageUrl} style={styles.image} />
      <View style={styles.text}>
        <AppText variant='subtitle'>{title}</AppText>
        <AppText variant='caption'>{amounts}</AppText>
        <Row style={styles.lastLine}>
          <AppText variant='caption' color='textMuted'>
            {date}
          </AppText>
          <BakeOutcome bake={bake} starSize={17} />
        </Row>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  image: { width: 72, height: 72, borderRadius: RADIUS.button },
  text: { flex: 1, gap: 1 },
  lastLine: { minHeight: 23, alignContent: 'center' },
})
