import { Platform } from 'react-native';

const NO_SPACE = Platform.select({
  android: 'write failed: ENOSPC (No space left on device)',
  ios: 'You can’t save the file because the volume “User” is out of space.',
});

let spies = [];

export const isDiskFull = () => spies.length > 0;

export function needRoom() {
  if (isDiskFull()) throw new Error(NO_SPACE);
}

export function fillDisk() {
  const { FileSystemFile, FileSystemFileHandle } =
    require('expo-modules-core').requireNativeModule('FileSystem');
  const { writeSync } = FileSystemFile.prototype;
  spies = [
    // A write empties its file before it fails.
    jest.spyOn(FileSystemFile.prototype, 'writeSync').mockImplementation(function write() {
      writeSync.call(this, '');
      needRoom();
    }),
    jest.spyOn(FileSystemFile.prototype, 'copy').mockImplementation(async () => needRoom()),
    jest.spyOn(FileSystemFileHandle.prototype, 'writeBytesSync').mockImplementation(needRoom),
  ];
}

export const freeDisk = () => spies.splice(0).forEach((spy) => spy.mockRestore());

afterEach(freeDisk);
