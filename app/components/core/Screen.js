import { StyleSheet, View } from 'react-native'

import { Box } from './Box'
import { SaveFailureNotice } from './SaveFailureNotice'

/** The frame of every screen. An open `sheet` covers it, and hides it from screen readers. */
export function Screen({ header, sheet, children }) {
  return (
    <Box fill='background' style={styles.fill}>
      <View aria-hidden={Boolean(sheet)} collapsable={false} style={styles.fill}>
        {header}
        <SaveFailureNotice isBelowHeader={Boolean(header)} />
        {children}
      </View>
      {sheet}
    </Box>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
