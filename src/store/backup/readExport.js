import { AppError } from '../../domain/AppError';
import { createExportContents } from './exportContents';
import { streamExport } from './streamExport';

const isPicture = ({ part, isEnd }) => part === 'images' && !isEnd;

/**
 * Hands over an export's { records, settings }, then each picture as (imageUri, base64). The app writes the
 * pictures last. A file that has them earlier is read twice, since they would not fit in memory.
 */
export async function readExport(file, { onContents, onPicture, onProgress }) {
  const contents = createExportContents();
  let hasHandedOver = false;
  let readings = 1;

  async function handOverContents() {
    if (hasHandedOver) return;
    hasHandedOver = true;
    await onContents(contents.finish());
  }

  const takePicture = (piece) => isPicture(piece) && onPicture(piece.key, piece.value);

  function takeAnyPiece(piece) {
    if (!isPicture(piece)) return contents.add(piece);
    if (contents.isComplete()) return handOverContents().then(() => takePicture(piece));
    readings = 2;
  }

  try {
    await streamExport(file, takeAnyPiece, (share) => onProgress(share / readings));
  } catch (error) {
    const isDamaged = error.code === 'fileNotJson' && contents.isOurs();
    throw isDamaged ? new AppError('fileDamaged', { cause: error.cause }) : error;
  }
  await handOverContents();
  if (readings === 2) await streamExport(file, takePicture, (share) => onProgress((1 + share) / 2));
}
