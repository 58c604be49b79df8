import { randomUUID } from 'node:crypto';
import { decode, encode, hasPngSignature } from 'fast-png';
import { Platform } from 'react-native';
import { jpegWith } from '../../support/pictureFiles';
import { askFor, phone } from './phone';

// Here a picture is { width, height, gps, pixels }, and its file holds that as JSON. A photo has it inside
// a JPEG's structure. A PNG is real.
const files = () => require('expo-file-system');
const isAndroid = Platform.OS === 'android';
const fileAt = (uri) => new (files().File)(uri);
const photoFile = (picture) => picture.file ?? jpegWith(JSON.stringify(picture));

function writeCached(folder, content) {
  const { File, Paths } = files();
  const file = new File(Paths.cache, folder, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.writeSync(content);
  return file.uri;
}

export const cachePhoto = (folder, picture) => writeCached(folder, photoFile(picture));

function pickerResult(picture) {
  if (!picture) return { canceled: true, assets: null };
  return {
    canceled: false,
    assets: [{ uri: cachePhoto('ImagePicker', picture), fileSize: picture.bytes ?? 3e6 }],
  };
}

let cameraFile;

/** Android's camera fills the file that it was given, whether or not the app is still running. */
export const pressShutter = (picture) => cameraFile.writeSync(photoFile(picture));

async function launchAndroidCamera() {
  cameraFile = fileAt(writeCached('ImagePicker', ''));
  const result = pickerResult(await phone.nextPicture);
  cameraFile.delete();
  return result;
}

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: () => askFor('camera'),
  requestMediaLibraryPermissionsAsync: () => askFor('gallery'),
  launchImageLibraryAsync: async () => pickerResult(await phone.nextPicture),
  async launchCameraAsync() {
    if (!phone.granted.camera) throw new Error('Missing camera or camera roll permission');
    return isAndroid ? launchAndroidCamera() : pickerResult(await phone.nextPicture);
  },
  // Held in memory, so there is one only when the activity was destroyed and the process lived on.
  getPendingResultAsync: isAndroid
    ? async () => {
        const picture = phone.pendingPicture;
        phone.pendingPicture = null;
        return picture && pickerResult(picture);
      }
    : undefined,
};

function load(bytes) {
  if (!hasPngSignature(bytes)) return JSON.parse(/{.*}/.exec(Buffer.from(bytes).toString()));
  const { width, height, data } = decode(bytes);
  return { width, height, pixels: [...data] };
}

// A JPEG has no transparency: Android leaves black under it, and iOS white.
function flattened(pixels) {
  const ground = isAndroid ? 0 : 255;
  const opacityAt = (at) => pixels[at - (at % 4) + 3] / 255;
  return pixels.map((value, at) =>
    at % 4 === 3 ? 255 : Math.round(ground + (value - ground) * opacityAt(at)),
  );
}

export const ExpoImageManipulator = {
  manipulate: (uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) => ({
    release() {},
    async renderAsync() {
      const { width, height, pixels } = load(await fileAt(uri).bytes()) ?? {};
      if (!width) throw new Error('Could not load the image');
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      const savedAs = {
        png: () => encode({ ...size, data: Uint8Array.from(pixels) }),
        jpeg: () => JSON.stringify({ ...size, pixels: pixels && flattened(pixels) }),
      };
      return {
        ...size,
        release() {},
        saveAsync: async ({ format }) => ({
          ...size,
          uri: writeCached('ImageManipulator', savedAs[format]()),
        }),
      };
    },
  }),
};

const cancelDownload = new Map();

export const FileSystem = {
  async downloadFileAsync(url, file, options, id) {
    phone.downloads.push({ url, headers: options.headers });
    // Android leaves what had arrived when a download fails.
    file.writeSync('{');
    const cancelled = new Promise((_resolve, reject) => cancelDownload.set(id, reject));
    file.writeSync(photoFile(await Promise.race([phone.onDownload(url), cancelled])));
    return file.uri;
  },
  cancelDownloadAsync: (id) => cancelDownload.get(id)(new Error('Download was cancelled')),
};

export const ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    phone.shared.push({ uri, mimeType, text: await new (files().File)(uri).text() });
  },
};
