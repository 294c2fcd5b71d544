import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useRootStore } from '../../context/StoreContext'
import { Notice } from '../core/Notice'

/** Names the reason why the current reminder may not be delivered on time, and leads to the fix. */
export const ReminderBanner = observer(function ReminderBanner() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { reminderStore } = useRootStore()
  const problem = reminderStore.deliveryProblem
  if (!problem) return null

  const fixesByProblem = {
    disabled: () => navigation.navigate('Settings'),
    denied: () => reminderStore.openPermissionSettings(),
    inexact: () => reminderStore.requestExactAlarmPermission(),
    failed: () => reminderStore.syncReminder(),
  }

  return (
    <Notice
      icon={problem === 'inexact' ? 'alarm' : 'bell-off-outline'}
      text={t(`reminder.problem.${problem}.text`)}
      actionLabel={t(`reminder.problem.${problem}.action`)}
      onAction={fixesByProblem[problem]}
    />
  )
})
