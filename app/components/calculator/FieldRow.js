import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Box } from '../core/Box'
import { Notice } from '../core/Notice'
import { Row } from '../core/Row'

/** A numeric input's label, its control (`children`) and its limit message. */
export function FieldRow({ field, children }) {
  const { t } = useTranslation()

  return (
    <View style={styles.container}>
      <Row>
        <AppText aria-hidden>{t(`field.${field.name}`)}</AppText>
        <Box fill='surface' style={styles.control}>
          {children}
        </Box>
      </Row>
      <FieldError field={field} />
    </View>
  )
}

const FieldError = observer(function FieldError({ field }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  if (!field.error) return null

  const { min, max, unit } = field.rule
  const limits = { min: formatter.formatQuantity(min, unit), max: formatter.formatQuantity(max, unit) }
  return <Notice text={t(`calculator.inputError.${field.error}`, limits)} />
})

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  control: { flexDirection: 'row', marginLeft: 'auto', borderRadius: RADIUS.button },
})
