import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useReminderSetting } from '../../hooks/useReminderSetting';
import { useUntilSettingsChange } from '../../hooks/useUntilSettingsChange';
import { t } from '../../i18n';
import { logError } from '../../services/log';
import { actions, store } from '../../store';
import { row, space } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';
import { Section } from '../Section';
import { Text } from '../Text';
import { SwitchRow } from './SwitchRow';
import { TimeInput } from './TimeInput';

export function ReminderSettings() {
  const isOn = useStore(store, (state) => state.settings.remindersOn);
  const schedulingError = useStore(store, (state) => state.reminderError);
  const { isSupported, isPunctual, error, switchTo, askToBePunctual } = useReminderSetting();
  return (
    <Section title={t('settings.reminders')}>
      <SwitchRow label={t('settings.dueReminders')} isOn={isOn} disabled={!isSupported} onChange={switchTo} />
      <Text variant="small">{t(isSupported ? 'settings.remindersHelp' : 'settings.needsPhone')}</Text>
      <ErrorNotice error={error ?? (isOn ? schedulingError : null)} />
      {isOn && !isPunctual && (
        <Notice text={t('settings.late')}>
          <Button variant="outlined" label={t('settings.allowAlarms')} onPress={askToBePunctual} />
        </Notice>
      )}
    </Section>
  );
}

export function QuietHoursSettings() {
  const settings = useStore(store, (state) => state.settings);
  const [lastError, setLastError] = useState(null);
  const error = useUntilSettingsChange(lastError);
  // Not a useTask: a picker's wheel reports faster than storage writes, and the last value must not be dropped.
  const change = (changes) =>
    actions.changeSettings(changes).catch((failure) => {
      logError('saving quiet hours', failure);
      setLastError(failure);
    });
  return (
    <Section title={t('settings.quietHours')}>
      {['quietStart', 'quietEnd'].map((field) => (
        <View key={field} style={styles.time}>
          <Text aria-hidden>{t(`settings.${field}Short`)}</Text>
          <TimeInput
            label={t(`settings.${field}`)}
            value={settings[field]}
            onChange={(time) => change({ [field]: time })}
          />
        </View>
      ))}
      <Text variant="small">
        {t(settings.quietStart === settings.quietEnd ? 'settings.quietNone' : 'settings.quietHelp')}
      </Text>
      <ErrorNotice error={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: space.s },
});
