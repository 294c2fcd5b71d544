import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { RECIPE_FILTERS } from '../../domain/recipeFilter'
import { SPACING } from '../../style/tokens'
import { Choice } from '../core/Choice'

export function RecipeFilters({ value, onChange }) {
  const { t } = useTranslation()

  return (
    <ScrollView
      horizontal
      role='radiogroup'
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {RECIPE_FILTERS.map(filter => (
        <Choice
          key={filter}
          label={t(`recipes.filter.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
})
