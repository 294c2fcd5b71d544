import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { useRootStore } from '../../context/StoreContext'
import { SPACING } from '../../style/tokens'
import { YeastTypeControl } from '../bake/YeastTypeControl'
import { AppText } from '../core/AppText'
import { Row } from '../core/Row'

// The width of the three German labels. With less room, the control moves below its label.
const MIN_CONTROL_WIDTH = 260

export const YeastTypeField = observer(function YeastTypeField() {
  const { t } = useTranslation()
  const { calculatorStore } = useRootStore()
  const { fontScale } = useWindowDimensions()

  return (
    <Row style={styles.row}>
      <AppText>{t('field.yeastType')}</AppText>
      <YeastTypeControl
        label={t('field.yeastType')}
        value={calculatorStore.settings.yeastType}
        onChange={yeastType => calculatorStore.update({ yeastType })}
        style={[styles.control, { flexBasis: MIN_CONTROL_WIDTH * fontScale }]}
      />
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { columnGap: SPACING.xl, rowGap: SPACING.xs },
  control: { flexGrow: 1 },
})
