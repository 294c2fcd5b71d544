import { useTranslation } from 'react-i18next'

import { useRepeatWhileHeld } from '../../hooks/useRepeatWhileHeld'
import { playTapHaptic } from '../../services/haptics'
import { IconButton } from '../core/IconButton'
import { FieldRow } from './FieldRow'
import { NumberInput } from './NumberInput'

export function StepperField({ field }) {
  const { t } = useTranslation()

  return (
    <FieldRow field={field}>
      <StepButton field={field} direction={-1} icon='minus' label={t(`calculator.decrease.${field.name}`)} />
      <NumberInput field={field} width={64} unitWidth={18} />
      <StepButton field={field} direction={1} icon='plus' label={t(`calculator.increase.${field.name}`)} />
    </FieldRow>
  )
}

function StepButton({ field, direction, icon, label }) {
  const pressProps = useRepeatWhileHeld(() => {
    field.stepBy(direction)
    if (!field.error) playTapHaptic()
  })
  return <IconButton {...pressProps} icon={icon} label={label} color='primary' />
}
