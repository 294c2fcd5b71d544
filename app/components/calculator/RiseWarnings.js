import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { isRiseInRecipeRange } from '../../domain/calcSettings'
import { getOverrunDurationMin } from '../../domain/schedule'
import { getRiseDeviation } from '../../domain/yeast'
import { Notice } from '../core/Notice'

export const RiseTimeWarnings = observer(function RiseTimeWarnings({ recipe }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { riseHours } = useRootStore().calculatorStore.settings
  const overrunDurationMin = getOverrunDurationMin(recipe.steps, riseHours)

  return (
    <>
      {!isRiseInRecipeRange(recipe, riseHours) && (
        <Notice text={t('calculator.riseOutOfRange', { range: formatter.formatRiseRange(recipe) })} />
      )}
      {overrunDurationMin !== null && (
        <Notice
          icon='clock-outline'
          text={t('calculator.stepsTakeLonger', { duration: formatter.formatDuration(overrunDurationMin) })}
        />
      )}
    </>
  )
})

export const YeastLimitWarning = observer(function YeastLimitWarning() {
  const { t } = useTranslation()
  const deviation = getRiseDeviation(useRootStore().calculatorStore.settings)
  return deviation && <Notice icon='thermometer' text={t(`calculator.yeastLimit.${deviation}`)} />
})
