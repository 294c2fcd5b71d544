import { observer } from 'mobx-react-lite'
import { Pressable, StyleSheet, Text } from 'react-native'

import { FLOATING_SHADOW, PALETTES, RADIUS, SPACING, TEXT_VARIANTS } from '../../app/style/tokens'

/** Draws a delivered reminder where a phone would show its notification. */
export const ReminderToast = observer(function ReminderToast({ reminders }) {
  if (!reminders.deliveredReminder) return null
  const { title, body } = reminders.deliveredReminder.message

  return (
    <Pressable role='button' onPress={() => reminders.openDeliveredReminder()} style={styles.toast}>
      <Text style={[TEXT_VARIANTS.bodyBold, styles.text]}>{title}</Text>
      <Text style={[TEXT_VARIANTS.caption, styles.text]}>{body}</Text>
    </Pressable>
  )
})

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTES.dark.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
  text: { color: PALETTES.dark.text },
})
