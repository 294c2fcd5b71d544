import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { listIngredients } from '../../domain/ingredients'
import { DividedList } from '../core/DividedList'
import { ValueRow } from '../core/ValueRow'

export function AmountList({ bake }) {
  const { t } = useTranslation()
  const formatter = useFormatter()

  return (
    <DividedList>
      {listIngredients(bake).map(({ name, weightG, fractionDigits }) => (
        <ValueRow
          key={name}
          label={name === 'flour' ? formatter.formatFlourName(bake.recipe) : t(`ingredient.${name}`)}
          value={formatter.formatQuantity(weightG, 'g', fractionDigits)}
          valueVariant='title'
        />
      ))}
      <ValueRow
        label={t(`yeast.name.${bake.inputs.yeastType}`)}
        value={formatter.formatYeast(bake.yeastG)}
        valueVariant='title'
      />
    </DividedList>
  )
}
