import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MAX_RATING } from '../../domain/bake'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

export function StarRating({ rating, size }) {
  const { t } = useTranslation()

  return (
    <View accessible role='img' aria-label={t('rating.stars', { count: rating })} style={styles.stars}>
      {RATINGS.map(starCount => (
        <Icon key={starCount} name={getStarIcon(starCount, rating)} color='primary' size={size} />
      ))}
    </View>
  )
}

/** Pressing the selected star again clears the rating. */
export function StarRatingInput({ rating, onChange }) {
  const { t } = useTranslation()

  return (
    <View role='radiogroup' aria-label={t('rating.label')} style={styles.input}>
      {RATINGS.map(starCount => (
        <IconButton
          key={starCount}
          role='radio'
          aria-checked={starCount === rating}
          label={t('rating.stars', { count: starCount })}
          icon={getStarIcon(starCount, rating)}
          color='primary'
          size={44}
          onPress={() => onChange(starCount === rating ? null : starCount)}
        />
      ))}
    </View>
  )
}

function getStarIcon(starCount, rating) {
  return starCount <= (rating ?? 0) ? 'star' : 'star-outline'
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  input: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
})
