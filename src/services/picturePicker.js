import * as ImagePicker from 'expo-image-picker';
import { MAX_SOURCE_PICTURE_MB } from '../config/limits';
import { AppError, asAppError } from '../domain/AppError';
import { discard } from './temporaryFiles';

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

function uriOf(result) {
  const asset = result?.assets?.[0];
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
    return uriOf(await launch({ mediaTypes: ['images'], quality: 1 }));
  } catch (error) {
    throw asAppError(error, failed);
  }
}

/** The picture that was being taken when Android killed the app, or null. */
export const recoverPicture = async () => uriOf(await ImagePicker.getPendingResultAsync());
