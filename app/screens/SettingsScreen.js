import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { YeastTypeControl } from '../components/bake/YeastTypeControl'
import { DividedList } from '../components/core/DividedList'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'
import { Section } from '../components/core/Section'
import { SegmentedControl } from '../components/core/SegmentedControl'
import { AppVersion } from '../components/settings/AppVersion'
import { DeleteAllRow } from '../components/settings/DeleteAllRow'
import { SettingRow } from '../components/settings/SettingRow'
import { SwitchRow } from '../components/settings/SwitchRow'
import { useRootStore } from '../context/StoreContext'
import { TEMP_UNITS } from '../domain/temperature'
import { SPACING } from '../style/tokens'

export const SettingsScreen = observer(function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const rootStore = useRootStore()
  const { preferencesStore } = rootStore
  const { prefs } = preferencesStore

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollPage contentStyle={styles.content}>
        <Section title={t('settings.kitchen')}>
          <DividedList>
            <SettingRow icon='thermometer' label={t('settings.tempUnit')}>
              <SegmentedControl
                label={t('settings.tempUnit')}
                options={TEMP_UNITS}
                getOptionLabel={tempUnit => `°${tempUnit}`}
                value={prefs.tempUnit}
                onChange={tempUnit => preferencesStore.update({ tempUnit })}
                style={styles.tempUnitControl}
              />
            </SettingRow>
            <View>
              <SettingRow icon='grain' label={t('settings.defaultYeast')} />
              <YeastTypeControl
                label={t('settings.defaultYeast')}
                value={prefs.defaultYeastType}
                onChange={yeastType => rootStore.setDefaultYeastType(yeastType)}
              />
            </View>
          </DividedList>
        </Section>
        <Section title={t('settings.phone')}>
          <DividedList>
            <SwitchRow
              icon='bell-outline'
              label={t('settings.notifications')}
              description={t('settings.notificationsDescription')}
              value={prefs.notificationsEnabled}
              onChange={isEnabled => rootStore.setNotificationsEnabled(isEnabled)}
            />
            <SettingRow
              icon='translate'
              label={t('settings.language')}
              description={t('settings.languageDescription')}
              valueText={t('settings.languageName')}
            />
          </DividedList>
        </Section>
        <Section title={t('settings.privacy')}>
          <DividedList>
            <SwitchRow
              icon='chart-box-outline'
              label={t('settings.analytics')}
              description={t('settings.analyticsDescription')}
              value={prefs.analyticsEnabled}
              onChange={isEnabled => rootStore.setAnalyticsEnabled(isEnabled)}
            />
            <DeleteAllRow onDeleted={() => navigation.popToTop()} />
          </DividedList>
        </Section>
        <AppVersion />
      </ScrollPage>
    </Screen>
  )
})

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  tempUnitControl: { width: 124 },
})
