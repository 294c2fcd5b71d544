import { useTranslation } from 'react-i18next'

import { Tag } from '../core/Tag'

const TONES_BY_DIFFICULTY = { easy: 'success', medium: 'warning', hard: 'error' }

export function DifficultyTag({ difficulty }) {
  const { t } = useTranslation()
  if (!difficulty) return null
  return <Tag label={t(`recipe.difficulty.${difficulty}`)} tone={TONES_BY_DIFFICULTY[difficulty]} />
}
