import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getInlineTitle } from '../../catalog/recipeText'
import { useFormatter } from '../../context/FormatterContext'
import { useSchedule } from '../../hooks/useSchedule'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { IconLabel } from '../core/IconLabel'

export const ReadyTime = observer(function ReadyTime({ recipe }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { readyTimeMs, nightEntry, currentTimeMs } = useSchedule(recipe)

  return (
    <View style={styles.container}>
      <AppText variant='caption' color='textMuted' align='center'>
        {t('calculator.readyAt')}{' '}
        <AppText variant='captionBold'>{formatter.formatDayAndTime(readyTimeMs, currentTimeMs)}</AppText>
      </AppText>
      {nightEntry && (
        <IconLabel icon='weather-night' color='warning' style={styles.nightStep}>
          {t('calculator.nightStep', {
            step: getInlineTitle(nightEntry.step, formatter.language),
            time: formatter.formatTime(nightEntry.startTimeMs),
          })}
        </IconLabel>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { marginTop: -SPACING.xs },
  nightStep: { justifyContent: 'center' },
})
