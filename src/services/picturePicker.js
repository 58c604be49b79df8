import * as ImagePicker from 'expo-image-picker';
import { MAX_SOURCE_PICTURE_MB } from '../config/limits';
import { AppError, asAppError } from '../domain/AppError';
import { discard, pickerFiles } from './temporaryFiles';

const SOURCES = {
  camera: {
    askPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: (options) => ImagePicker.launchCameraAsync(options),
    refused: 'cameraRefused',
    failed: 'cameraFailed',
  },
  gallery: {
    askPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: (options) => ImagePicker.launchImageLibraryAsync(options),
    refused: 'galleryRefused',
    failed: 'notAPicture',
  },
};

function uriOf(asset) {
  if (!asset) return null;
  if (asset.fileSize > MAX_SOURCE_PICTURE_MB * 1024 * 1024) {
    discard(asset.uri);
    throw new AppError('pictureTooLarge', { values: { max: MAX_SOURCE_PICTURE_MB } });
  }
  return asset.uri;
}

/** A temporary file from 'camera' or 'gallery', or null when the learner backs out. */
export async function pickPicture(source) {
  const { askPermission, launch, refused, failed } = SOURCES[source];
  try {
    if (!(await askPermission()).granted) throw new AppError(refused);
    // Full quality here, since the picture is compressed once, after it is resized.
    const { assets } = await launch({ mediaTypes: ['images'], quality: 1 });
    return uriOf(assets?.[0]);
  } catch (error) {
    throw asAppError(error, failed);
  }
}

/**
 * The picture that was being taken when Android closed the app, or null. The picker keeps its result only
 * while the process lives. After that there is just the camera's file, which is empty if no photo was taken.
 * Every other file that was left is deleted, so that it is never taken for a later photo.
 */
export async function recoverPicture({ wasPicking }) {
  const pending = await ImagePicker.getPendingResultAsync();
  const files = pickerFiles().map(({ uri, size }) => ({ uri, fileSize: size }));
  const asset = pending?.assets?.[0] ?? (wasPicking && files[0]?.fileSize > 0 ? files[0] : null);
  for (const { uri } of files) if (uri !== asset?.uri) discard(uri);
  return uriOf(asset);
}
