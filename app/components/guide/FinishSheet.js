import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useRootStore } from '../../context/StoreContext'
import { MAX_NOTE_LENGTH } from '../../domain/bake'
import { useColors } from '../../hooks/useColors'
import { useStorageAction } from '../../hooks/useStorageAction'
import { playSuccessHaptic } from '../../services/haptics'
import { RADIUS, SPACING, TEXT_VARIANTS } from '../../style/tokens'
import { StarRatingInput } from '../bake/StarRating'
import { ActionFailureNotice } from '../core/ActionFailureNotice'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'

export function FinishSheet({ bake, onClose }) {
  const { t } = useTranslation()
  const colors = useColors()
  const { bakeStore } = useRootStore()
  const note = bake.note ?? ''
  const { runAction: saveBake, hasFailed } = useStorageAction(async () => {
    await bakeStore.finishBake()
    playSuccessHaptic()
  })

  return (
    <Sheet title={t('finish.title')} isTitleCentered onClose={onClose}>
      <StarRatingInput rating={bake.rating} onChange={rating => bakeStore.setRating(rating)} />
      <View>
        <BottomSheetTextInput
          multiline
          aria-label={t('finish.noteLabel')}
          placeholder={t('finish.notePlaceholder')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={text => bakeStore.setNote(text)}
          style={[styles.noteInput, { color: colors.text, backgroundColor: colors.surface }]}
        />
        <AppText variant='caption' color={note.length < MAX_NOTE_LENGTH ? 'textMuted' : 'error'} style={styles.counter}>
          {t('finish.noteLength', { length: note.length, max: MAX_NOTE_LENGTH })}
        </AppText>
      </View>
      {hasFailed && <ActionFailureNotice />}
      <Button label={t('finish.save')} onPress={saveBake} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  noteInput: {
    ...TEXT_VARIANTS.body,
    minHeight: 100,
    maxHeight: 144,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.card,
    textAlignVertical: 'top',
  },
  counter: { textAlign: 'right', paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
})
