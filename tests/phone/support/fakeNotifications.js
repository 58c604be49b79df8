import { Platform } from 'react-native';
import { askFor, permission, phone } from './phone';

const isAndroid = Platform.OS === 'android';

/** The identifiers of the notifications on show. */
export const tray = new Set();
beforeEach(() => tray.clear());

export const ExpoNotificationChannelManager = {
  setNotificationChannelAsync: async (id) => void phone.channels.add(id),
};

export const ExpoNotificationPermissionsModule = {
  getPermissionsAsync: async () => permission('notifications'),
  // Android shows no prompt before a channel exists.
  requestPermissionsAsync: async () =>
    isAndroid && phone.channels.size === 0 ? { granted: false } : askFor('notifications'),
  getExactAlarmPermissionsAsync: async () => permission('alarms'),
  requestExactAlarmPermissionsAsync: () => askFor('alarms'),
};

export const ExpoNotificationScheduler = {
  async scheduleNotificationAsync(identifier, content, { type, timestamp, channelId }) {
    if (type !== 'date') throw new Error(`Unexpected trigger: ${type}`);
    if (isAndroid && !phone.channels.has(channelId)) throw new Error(`No channel ${channelId}`);
    // Android drops a past date in silence.
    if (timestamp > Date.now()) phone.scheduled.set(identifier, { content, date: new Date(timestamp) });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
};

export const ExpoNotificationPresenter = {
  dismissNotificationAsync: async (identifier) => void tray.delete(identifier),
};

export const ExpoNotificationsEmitter = {
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};
