import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { calculateDough } from '../../domain/dough'
import { AmountList } from '../bake/AmountList'
import { YeastAlternatives } from '../bake/YeastAlternatives'
import { AppText } from '../core/AppText'
import { Card } from '../core/Card'
import { Sheet } from '../core/Sheet'
import { TextSection } from '../core/TextSection'

export function IngredientSheet({ bake, onClose }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { inputs, recipe } = bake
  const { yeastGByType } = calculateDough(inputs, recipe.oilPct)

  return (
    <Sheet title={t('ingredient.title')} onClose={onClose}>
      <AppText variant='caption' color='textMuted'>
        {t('guide.inputSummary', {
          portions: formatter.formatPortions(inputs),
          hydration: formatter.formatQuantity(inputs.hydrationPct, '%'),
          riseTime: formatter.formatQuantity(inputs.riseHours, 'h'),
          roomTemp: formatter.formatTemperature(inputs.roomTempC),
        })}
      </AppText>
      <Card style={styles.amounts}>
        <AmountList bake={bake} />
        <YeastAlternatives yeastType={inputs.yeastType} yeastGByType={yeastGByType} align='right' />
      </Card>
      <TextSection title={t('recipe.toppings')} text={formatter.formatRecipeText(recipe, 'toppings', bake)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  amounts: { paddingTop: 2 },
})
