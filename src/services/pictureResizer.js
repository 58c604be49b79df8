import { AppError, asAppError } from '../domain/AppError';
import { isCutShort } from '../domain/pictureBytes';
import { drawAsJpeg } from './pictureDrawing';
import { readBytes } from './temporaryFiles';

/**
 * A temporary copy of a picture as an upright JPEG of at most 1280 px, on white. Drawing it anew also
 * drops its metadata, the GPS position included.
 */
export async function resizePicture(sourceUri) {
  try {
    const bytes = await readBytes(sourceUri);
    if (isCutShort(bytes)) throw new AppError('pictureCutShort');
    return await drawAsJpeg({ uri: sourceUri, bytes });
  } catch (error) {
    throw asAppError(error, 'notAPicture');
  }
}
