import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { START } from '../../support/records';
import { ExpoDocumentPicker } from './fakeDocuments';
import * as media from './fakeMedia';
import * as notifications from './fakeNotifications';
import { RNCAsyncStorage } from './fakeStorage';
import { phone, resetPhone } from './phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('../../../src/services/log');

// Hermes lacks these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) delete Intl[name];

const timePicker = {
  open: async () => ({ action: 'timeSetAction', timestamp: phone.pickedTime.getTime(), utcOffset: 0 }),
};
Object.assign(NativeModules, { RNCAsyncStorage, RNCTimePicker: timePicker });
for (const name of ['RNCDatePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = {};

const FAKES = {
  ...media,
  ...notifications,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
  ExpoTopicSubscriptionModule: {},
  ExpoDocumentPicker,
  ExpoCrypto: { randomUUID },
  ExpoSpeech: {
    stop: async () => void (phone.speaking = null),
    speak: (_id, text, { language }) => void (phone.speaking = { text, language }),
  },
  ExpoLocalization: {
    getLocales: () => [{ languageCode: 'fr' }],
    getCalendars: () => [{ uses24hourClock: phone.uses24hourClock, timeZone: phone.timeZone }],
  },
};

const core = require('expo-modules-core');
const { requireNativeModule, requireOptionalNativeModule } = core;
phone.modules = {};
const withFakes = (original) => (name) => {
  if (name === 'ExpoGo') return null;
  if (!FAKES[name]) return original(name);
  phone.modules[name] ??= Object.assign(
    requireOptionalNativeModule(name) ?? new core.NativeModule(),
    FAKES[name],
  );
  // The preset's empty stubs would hide the module's working event emitter.
  if (name.startsWith('ExpoNotifications')) delete phone.modules[name].addListener;
  return phone.modules[name];
};
core.requireNativeModule = withFakes(requireNativeModule);
core.requireOptionalNativeModule = withFakes(requireOptionalNativeModule);

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  resetPhone();
  require('expo-file-system');
  const { FileSystem: fileSystem } = phone.modules;
  fileSystem.__resetMockFileSystem();
  fileSystem.documentDirectory = 'file:///mock/document/';
});
