import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { RADIUS, SPACING } from '../../style/tokens'
import { StepProgress } from '../bake/StepProgress'
import { Box } from '../core/Box'
import { Header } from '../core/Header'
import { IconButton } from '../core/IconButton'
import { IconLabel } from '../core/IconLabel'
import { Touchable } from '../core/Touchable'

// The longest recipe title and the labelled ingredients button fit side by side from this width on.
const MIN_WIDTH_FOR_BUTTON_LABEL = 390

export function GuideHeader({ bake, onOpenIngredients, onOpenOptions }) {
  const { t } = useTranslation()

  return (
    <Header
      title={useFormatter().formatTitle(bake.recipe)}
      trailing={
        <>
          <IngredientsButton onPress={onOpenIngredients} />
          <IconButton icon='dots-vertical' label={t('guide.moreOptions')} onPress={onOpenOptions} />
        </>
      }
    >
      <StepProgress bake={bake} style={styles.progress} />
    </Header>
  )
}

function IngredientsButton({ onPress }) {
  const { t } = useTranslation()
  const label = t('ingredient.title')
  if (useIsNarrow(MIN_WIDTH_FOR_BUTTON_LABEL))
    return <IconButton icon='scale-balance' label={label} onPress={onPress} />

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Box fill='surfaceRaised' style={styles.buttonFace}>
        <IconLabel icon='scale-balance' color='text'>
          {label}
        </IconLabel>
      </Box>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  button: { justifyContent: 'center' },
  buttonFace: { padding: 10, borderRadius: RADIUS.button },
})
