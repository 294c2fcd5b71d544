import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { calculateTotalG } from '../../domain/dough'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'

export const TotalWeight = observer(function TotalWeight() {
  const { t } = useTranslation()
  const { settings } = useRootStore().calculatorStore
  const totalWeight = useFormatter().formatQuantity(calculateTotalG(settings), 'g')

  return (
    <View accessible aria-label={`${t('calculator.total')}: ${totalWeight}`} style={styles.container}>
      <AppText variant='caption' color='textMuted' align='right'>
        {t('calculator.total')}
      </AppText>
      <AppText variant='captionBold' align='right'>
        {totalWeight}
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  container: { paddingRight: SPACING.md },
})
