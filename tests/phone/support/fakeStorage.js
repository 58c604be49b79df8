import { Platform } from 'react-native';
import { androidStorage } from './fakeStorageAndroid';
import { iosStorage } from './fakeStorageIos';
import { phone } from './phone';

// `phone.rows` is what the disk holds.

const nativeCall =
  (name, operation) =>
  async (...args) => {
    const callback = args.pop();
    await null;
    let result;
    try {
      if (phone.storageFault === name) throw new Error('disk I/O error');
      result = operation(...args);
    } catch ({ message }) {
      return callback([{ message }]);
    }
    return callback(null, result);
  };

const operations = Platform.select({ android: androidStorage, ios: iosStorage });

export const RNCAsyncStorage = Object.fromEntries(
  Object.entries(operations).map(([name, operation]) => [name, nativeCall(name, operation)]),
);
