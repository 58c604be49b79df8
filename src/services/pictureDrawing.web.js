import { JPEG_QUALITY, PICTURE_LONG_SIDE } from '../config/limits';

// In a browser expo-image-manipulator decodes on the page's thread and encodes a PNG at each step,
// which takes seconds for a camera's photo.
export async function drawAsJpeg({ bytes }) {
  const source = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, PICTURE_LONG_SIDE / Math.max(source.width, source.height));
  const [width, height] = [source.width, source.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(source, 0, 0, width, height);
  source.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}
