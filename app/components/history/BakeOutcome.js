import { useTranslation } from 'react-i18next'

import { StarRating } from '../bake/StarRating'
import { Tag } from '../core/Tag'

/** The "Abandoned" tag, the rating, or nothing for an unrated bake. */
export function BakeOutcome({ bake, starSize, tagTone }) {
  const { t } = useTranslation()
  if (bake.status === 'abandoned') return <Tag label={t('history.abandoned')} tone={tagTone} />
  return bake.rating ? <StarRating rating={bake.rating} size={starSize} /> : null
}
