import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { isTimedStep } from '../../domain/steps'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Box } from '../core/Box'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'

/** One line of a step list: the round step number, the title and the timer's duration. */
export function StepRow({ step, icon, isCurrent = false, isDone = false, ...touchableProps }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const title = formatter.formatTitle(step)
  const duration = isTimedStep(step) && formatter.formatDuration(step.durationMin)
  const labelParts = [
    t('step.numbered', { number: step.index + 1, title }),
    duration,
    isDone && t('step.done'),
    isCurrent && t('step.current'),
  ]

  return (
    <Touchable {...touchableProps} aria-label={labelParts.filter(Boolean).join(', ')} style={styles.row}>
      <Box fill={isCurrent ? 'primary' : 'surface'} style={styles.number}>
        {isDone ? (
          <Icon name='check' color='success' size={16} />
        ) : (
          <AppText variant='captionBold' color={isCurrent ? 'onPrimary' : 'textMuted'}>
            {step.index + 1}
          </AppText>
        )}
      </Box>
      <AppText variant={isCurrent ? 'bodyBold' : 'body'} style={styles.title}>
        {title}
      </AppText>
      {duration && (
        <AppText variant='caption' color='textMuted'>
          {duration}
        </AppText>
      )}
      <Icon name={icon} color='textMuted' size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm, borderRadius: 0 },
  number: { minWidth: 28, minHeight: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  title: { flex: 1, marginLeft: SPACING.xs },
})
