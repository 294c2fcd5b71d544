import { Image } from 'expo-image'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useIsNarrow } from '../../hooks/useIsNarrow'
import { DOUGH_BALL_ILLUSTRATION } from '../../style/illustrations'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Button } from './Button'

/** `imageScale` is the illustration's size as a fraction of the window height. */
export function EmptyState({ title, text, actionLabel, onAction, imageScale = 0.24 }) {
  const titleVariant = useIsNarrow() ? 'subtitle' : 'title'
  const imageSize = useWindowDimensions().height * imageScale

  return (
    <View style={styles.container}>
      <Image source={DOUGH_BALL_ILLUSTRATION} style={[styles.image, { width: imageSize, height: imageSize }]} />
      <AppText role='heading' variant={titleVariant} align='center'>
        {title}
      </AppText>
      {text && (
        <AppText color='textMuted' align='center' style={styles.inset}>
          {text}
        </AppText>
      )}
      <Button label={actionLabel} onPress={onAction} style={[styles.inset, styles.button]} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingBottom: SPACING.xl },
  image: { alignSelf: 'center' },
  inset: { marginHorizontal: SPACING.lg },
  button: { marginTop: SPACING.sm },
})
