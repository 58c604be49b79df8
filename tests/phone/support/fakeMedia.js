import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { askFor, phone } from './phone';

// Here a picture file is JSON: { width, height, gps }.
const files = () => require('expo-file-system');

export function writeCached(folder, content) {
  const { File, Paths } = files();
  const file = new File(Paths.cache, folder, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.writeSync(JSON.stringify(content));
  return file.uri;
}

async function pickerResult() {
  const picture = await phone.nextPicture;
  if (!picture) return { canceled: true, assets: null };
  return {
    canceled: false,
    assets: [{ uri: writeCached('ImagePicker', picture), fileSize: picture.bytes ?? 3e6 }],
  };
}

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: () => askFor('camera'),
  requestMediaLibraryPermissionsAsync: () => askFor('gallery'),
  launchImageLibraryAsync: pickerResult,
  async launchCameraAsync() {
    if (!phone.granted.camera) throw new Error('Missing camera or camera roll permission');
    return pickerResult();
  },
  getPendingResultAsync:
    Platform.OS === 'android'
      ? async () => {
          const picture = phone.pendingPicture;
          phone.pendingPicture = null;
          return picture && { canceled: false, assets: [{ uri: writeCached('ImagePicker', picture) }] };
        }
      : undefined,
};

export const ExpoImageManipulator = {
  manipulate: (uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) => ({
    release() {},
    async renderAsync() {
      const source = await new (files().File)(uri).json();
      if (!source.width) throw new Error('Could not load the image');
      const scale = Math.min(1, maxWidth / source.width, maxHeight / source.height);
      const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
      return {
        ...size,
        release() {},
        saveAsync: async () => ({ ...size, uri: writeCached('ImageManipulator', size) }),
      };
    },
  }),
};

export const FileSystem = {
  async downloadFileAsync(url, file, options) {
    phone.downloads.push({ url, headers: options.headers });
    // Android leaves what had arrived when a download fails.
    file.writeSync('{');
    file.writeSync(JSON.stringify(await phone.onDownload(url)));
    return file.uri;
  },
};

export const ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    phone.shared.push({ uri, mimeType, text: await new (files().File)(uri).text() });
  },
};
