import { Header, Screen, ScrollBody } from '../components/Screen';
import { DataSettings } from '../components/settings/DataSettings';
import { QuietHoursSettings, ReminderSettings } from '../components/settings/ReminderSettings';
import { t } from '../i18n';

export function SettingsScreen({ navigation }) {
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScrollBody>
        <ReminderSettings />
        <QuietHoursSettings />
        <DataSettings onErased={navigation.popToTop} />
      </ScrollBody>
    </Screen>
  );
}
