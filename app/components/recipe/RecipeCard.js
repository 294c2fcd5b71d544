import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { IconLabel } from '../core/IconLabel'
import { Row } from '../core/Row'
import { Tag } from '../core/Tag'
import { Touchable } from '../core/Touchable'
import { CatalogImage } from './CatalogImage'
import { DifficultyTag } from './DifficultyTag'

export function RecipeCard({ recipe }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const navigation = useNavigation()
  const title = formatter.formatTitle(recipe)
  const styleName = t(`recipe.style.${recipe.style}`)
  const riseRange = formatter.formatRiseRange(recipe)
  const hydration = formatter.formatQuantity(recipe.defaultHydration, '%')
  const labelParts = [
    title,
    recipe.difficulty && t(`recipe.difficulty.${recipe.difficulty}`),
    styleName,
    `${t('field.riseHours')} ${riseRange}`,
    `${t('field.hydrationPct')} ${hydration}`,
  ]

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      fill='surface'
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      style={styles.card}
    >
      <CatalogImage imageUrl={recipe.imageUrl} style={styles.image} />
      <View style={styles.body}>
        <Row>
          <AppText variant='title'>{title}</AppText>
          <DifficultyTag difficulty={recipe.difficulty} />
        </Row>
        <Row style={styles.facts}>
          <Tag label={styleName} />
          <IconLabel icon='clock-outline'>{riseRange}</IconLabel>
          <IconLabel icon='water-outline'>{hydration}</IconLabel>
        </Row>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  image: { aspectRatio: 1.88 },
  body: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: 14 },
  facts: { justifyContent: 'flex-start', columnGap: SPACING.md, rowGap: SPACING.xs },
})
