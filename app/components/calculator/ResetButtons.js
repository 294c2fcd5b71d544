import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { GENERIC_RECIPE } from '../../catalog/genericRecipe'
import { useRootStore } from '../../context/StoreContext'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Row } from '../core/Row'

export function ResetButtons({ recipe }) {
  const { t } = useTranslation()
  const { calculatorStore } = useRootStore()
  const isGeneric = recipe === GENERIC_RECIPE

  return (
    <Row style={styles.row}>
      <Button
        variant='link'
        icon='restore'
        label={isGeneric ? t('calculator.resetToDefaults') : t('calculator.resetToRecipe')}
        onPress={() => (isGeneric ? calculatorStore.resetToDefaults() : calculatorStore.resetToRecipe(recipe))}
      />
      {!isGeneric && (
        <Button
          variant='link'
          label={t('calculator.useNoRecipe')}
          onPress={() => calculatorStore.selectRecipe(recipe, GENERIC_RECIPE)}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md },
})
