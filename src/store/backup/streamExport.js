import { JSONParser, TokenType } from '@streamparser/json';
import { AppError } from '../../domain/AppError';
import { EXPORT_LISTS } from '../format/exported';

// Small enough that parsing one holds up no tap. Pictures parse much faster than lists.
const LIST_CHUNK_BYTES = 128 * 1024;
const PICTURE_CHUNK_BYTES = 1024 * 1024;
// A stored picture takes 2 MB of base64 at the very most.
const MAX_VALUE_BYTES = 8 * 1024 * 1024;
const MAX_DEPTH = 32;

const PATHS = [
  ...['format', 'version', 'settings'].map((part) => `$.${part}`),
  ...[...Object.keys(EXPORT_LISTS), 'images'].map((part) => `$.${part}.*`),
];
const DEPTH_CHANGES = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

function createParser(pieces) {
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  let part;
  parser.onValue = ({ stack, key, value }) => pieces.push({ part: stack[1]?.key ?? key, key, value });
  // An empty list gives no value, so only the tokens tell that it was there.
  parser.onToken = ({ token, value }) => {
    if (depth === 1 && token === TokenType.STRING) part = value;
    const change = DEPTH_CHANGES[token];
    if (!change) return;
    depth += change;
    if (depth > MAX_DEPTH) throw new Error('Nested too deeply');
    if (depth === 1 && change < 0) pieces.push({ part, isEnd: true });
  };
  return parser;
}

/**
 * Reads an export from start to end, and waits for `onPiece` with each piece: { part, key, value } for a
 * top-level value or an item of a list, and { part, isEnd } after a list.
 */
export async function streamExport(file, onPiece, onProgress) {
  const pieces = [];
  const parser = createParser(pieces);
  let offset = 0;
  let lastPieceAt = 0;
  let chunkBytes = LIST_CHUNK_BYTES;

  while (offset < file.size) {
    const bytes = await file.read(offset, chunkBytes).catch((cause) => {
      throw new AppError('fileUnreadable', { cause });
    });
    if (bytes.length === 0) break;
    offset += bytes.length;
    try {
      parser.write(bytes);
    } catch (cause) {
      throw new AppError('fileNotJson', { cause });
    } finally {
      // What came before a fault still counts, and may name a better cause.
      for (const piece of pieces.splice(0)) {
        lastPieceAt = offset;
        chunkBytes = piece.part === 'images' ? PICTURE_CHUNK_BYTES : LIST_CHUNK_BYTES;
        await onPiece(piece);
      }
    }
    if (offset - lastPieceAt > MAX_VALUE_BYTES) throw new AppError('fileValueTooLarge');
    onProgress(offset / file.size);
  }
  if (!parser.isEnded) throw new AppError('fileCutShort');
}
