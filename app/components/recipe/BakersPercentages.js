import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { calculateFreshYeastPct } from '../../domain/yeast'
import { DividedList } from '../core/DividedList'
import { Section } from '../core/Section'
import { ValueRow } from '../core/ValueRow'

export function BakersPercentages({ recipe }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const formatPct = value => formatter.formatQuantity(value, '%')
  const yeastPct = calculateFreshYeastPct({
    roomTempC: recipe.recommendedRoomTempC,
    riseHours: recipe.recommendedRiseH,
  })

  return (
    <Section title={t('ingredient.title')} caption={t('recipe.bakersPercentages')}>
      <DividedList>
        <ValueRow label={formatter.formatFlourName(recipe)} value={formatPct(100)} />
        <ValueRow label={t('ingredient.water')} value={formatPct(recipe.defaultHydration)} />
        <ValueRow label={t('ingredient.salt')} value={formatPct(recipe.defaultSalt)} />
        {recipe.oilPct > 0 && <ValueRow label={t('ingredient.oil')} value={formatPct(recipe.oilPct)} />}
        <ValueRow label={t('yeast.name.fresh')} value={formatPct(yeastPct)} />
      </DividedList>
    </Section>
  )
}
