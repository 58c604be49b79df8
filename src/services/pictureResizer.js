import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PICTURE_LONG_SIDE } from '../config/limits';
import { asAppError } from '../domain/AppError';

const JPEG_QUALITY = 0.8;

/**
 * A temporary copy of a picture as an upright JPEG of at most 1280 px. Drawing it anew also drops
 * its metadata, the GPS position included.
 */
export async function resizePicture(sourceUri) {
  let context;
  let image;
  try {
    // Unlike resize(), these bounds never enlarge a small picture.
    context = ImageManipulator.manipulate(sourceUri, {
      maxWidth: PICTURE_LONG_SIDE,
      maxHeight: PICTURE_LONG_SIDE,
    });
    image = await context.renderAsync();
    if (context.extent) {
      // JPEG turns transparency black. Only the browser's manipulator can lay white under it.
      const { width, height } = image;
      image.release();
      image = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (error) {
    throw asAppError(error, 'notAPicture');
  } finally {
    image?.release();
    context?.release();
  }
}
