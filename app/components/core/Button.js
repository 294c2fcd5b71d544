import { StyleSheet } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export const BUTTON_VARIANTS = {
  primary: { fill: 'primary', color: 'onPrimary' },
  secondary: { fill: 'surface', color: 'text' },
  raised: { fill: 'surfaceRaised', color: 'text' },
  link: { color: 'primary' },
  destructive: { fill: 'error', color: 'onError' },
  destructiveSecondary: { fill: 'surface', color: 'error' },
}

export function Button({ label, variant = 'primary', icon, style, ...touchableProps }) {
  const { fill, color } = BUTTON_VARIANTS[variant]

  return (
    <Touchable aria-label={label} {...touchableProps} fill={fill} style={[styles.button, style]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText variant='bodyBold' color={color} align='center' style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
})
