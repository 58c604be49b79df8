import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { JPEG_QUALITY, PICTURE_LONG_SIDE } from '../config/limits';
import { isJpeg } from '../domain/pictureBytes';
import { discard } from './temporaryFiles';
import { layOnWhite } from './whiteGround';

// Unlike resize(), these bounds never enlarge a small picture.
const BOUNDS = { maxWidth: PICTURE_LONG_SIDE, maxHeight: PICTURE_LONG_SIDE };
const AS_JPEG = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };

async function draw(sourceUri, saveOptions) {
  const context = ImageManipulator.manipulate(sourceUri, BOUNDS);
  let image;
  try {
    image = await context.renderAsync();
    return (await image.saveAsync(saveOptions)).uri;
  } finally {
    image?.release();
    context.release();
  }
}

export async function drawAsJpeg({ uri, bytes }) {
  if (isJpeg(bytes) || Platform.OS !== 'android') return draw(uri, AS_JPEG);
  // Android's JPEG turns transparency black, and its manipulator cannot paint a ground.
  const pngUri = await draw(uri, { format: SaveFormat.PNG });
  try {
    await layOnWhite(pngUri);
    return await draw(pngUri, AS_JPEG);
  } finally {
    discard(pngUri);
  }
}
