import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Row } from './Row'

export function Section({ title, caption, children }) {
  return (
    <View style={styles.section}>
      <Row align='baseline'>
        <AppText role='heading' variant='subtitle'>
          {title}
        </AppText>
        {caption && (
          <AppText variant='caption' color='textMuted'>
            {caption}
          </AppText>
        )}
      </Row>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
})
