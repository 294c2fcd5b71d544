import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { scaleStepDurations } from '../../domain/schedule'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { DividedList } from '../core/DividedList'
import { Row } from '../core/Row'
import { Section } from '../core/Section'
import { StatsCard } from '../core/StatsCard'
import { TextSection } from '../core/TextSection'
import { BakersPercentages } from './BakersPercentages'
import { DifficultyTag } from './DifficultyTag'
import { ExpandableStep } from './ExpandableStep'

export const RecipeOverview = observer(function RecipeOverview({ recipe }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const titleVariant = useIsNarrow() ? 'title' : 'display'
  const { pizzaCount } = useRootStore().calculatorStore.settings
  const textContext = { recipe, inputs: { pizzaCount, ballWeightG: recipe.defaultBallWeight } }
  const getText = field => formatter.formatRecipeText(recipe, field, textContext)
  const description = getText('description')

  return (
    <>
      <View style={styles.introduction}>
        <Row>
          <AppText role='heading' variant={titleVariant}>
            {formatter.formatTitle(recipe)}
          </AppText>
          <DifficultyTag difficulty={recipe.difficulty} />
        </Row>
        {description && <AppText color='textMuted'>{description}</AppText>}
      </View>
      <StatsCard
        stats={[
          { label: t('field.riseHours'), value: formatter.formatQuantity(recipe.recommendedRiseH, 'h') },
          { label: t('recipe.room'), value: formatter.formatTemperature(recipe.recommendedRoomTempC) },
          { label: t('recipe.oven'), value: formatter.formatOvenTemperature(recipe.ovenTempC) },
        ]}
      />
      <BakersPercentages recipe={recipe} />
      <TextSection title={t('recipe.flourAdvice')} text={getText('flourAdvice')} />
      <TextSection title={t('recipe.equipment')} text={getText('equipment')} />
      <TextSection title={t('recipe.toppings')} text={getText('toppings')} />
      <Section title={t('recipe.steps')}>
        <DividedList>
          {scaleStepDurations(recipe.steps, recipe.recommendedRiseH).map(step => (
            <ExpandableStep key={step.index} step={step} text={formatter.formatRecipeText(step, 'text', textContext)} />
          ))}
        </DividedList>
      </Section>
    </>
  )
})

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm },
})
