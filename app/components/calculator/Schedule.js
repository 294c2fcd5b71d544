import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { useSchedule } from '../../hooks/useSchedule'
import { DividedList } from '../core/DividedList'
import { Section } from '../core/Section'
import { ValueRow } from '../core/ValueRow'

export const Schedule = observer(function Schedule({ recipe }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { entries, currentTimeMs } = useSchedule(recipe)
  if (entries.length === 0) return null

  return (
    <Section title={t('calculator.schedule')}>
      <DividedList>
        {entries.map(({ step, startTimeMs }) => (
          <ValueRow
            key={step.index}
            label={formatter.formatTitle(step)}
            value={formatter.formatDayAndTime(startTimeMs, currentTimeMs)}
          />
        ))}
      </DividedList>
    </Section>
  )
})
