import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { calculateYeastDilution } from '../../domain/dough'
import { AppText } from '../core/AppText'
import { Disclosure } from '../core/Disclosure'
import { DividedList } from '../core/DividedList'
import { ValueRow } from '../core/ValueRow'

/** Explains how to measure a small yeast amount on an ordinary scale. Renders nothing for a larger amount. */
export function YeastDilution({ bake, onExpand }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const dilution = calculateYeastDilution(bake.inputs, bake.recipe.oilPct)
  if (!dilution) return null

  const formatGrams = weightG => formatter.formatQuantity(weightG, 'g')
  const portion = formatGrams(dilution.portionG)
  const remainingWater = formatGrams(dilution.remainingWaterG)

  return (
    <Disclosure label={t('guide.dilution.label')} onExpand={onExpand}>
      <AppText>
        {t('guide.dilution.text', {
          yeast: formatGrams(dilution.yeastG),
          water: formatGrams(dilution.waterG),
          portion,
          remainingWater,
        })}
      </AppText>
      <DividedList>
        <ValueRow label={t('guide.dilution.portion')} value={portion} valueVariant='title' />
        <ValueRow label={t('guide.dilution.remainingWater')} value={remainingWater} valueVariant='title' />
      </DividedList>
    </Disclosure>
  )
}
