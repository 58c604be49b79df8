import { isDiskFull } from './fakeDisk';
import { phone } from './phone';

// Android's limits, at their defaults as in Expo Go.
const ROW_LIMIT = 2 * 1024 * 1024;
const DATABASE_LIMIT = 6 * 1024 * 1024;

const sizeOf = (rows) => [...rows.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

export const androidStorage = {
  getAllKeys: () => [...phone.rows.keys()],
  multiGet: (keys) =>
    keys.map((key) => {
      const text = phone.rows.get(key) ?? null;
      if (text && Buffer.byteLength(text) > ROW_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
      return [key, text];
    }),
  multiSet(pairs) {
    const rows = new Map([...phone.rows, ...pairs]);
    if (isDiskFull() || sizeOf(rows) > DATABASE_LIMIT)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    phone.rows = rows;
  },
  multiRemove(keys) {
    if (keys.length === 0) throw new Error('Invalid key');
    keys.forEach((key) => phone.rows.delete(key));
  },
};
