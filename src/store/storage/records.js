import { AppError } from '../../domain/AppError';
import { withRecord } from '../../domain/deck';
import { decodeRecord, encode, plantKey } from '../format';

/** Reads and writes one plant's record. The store shows a change only after storage has taken it. */
export function createRecords(store, storage) {
  async function read(plantId) {
    const text = (await storage.getItem(plantKey(plantId))) ?? null;
    const record = decodeRecord(text, plantId);
    return { record, isUnreadable: text !== null && record === null };
  }

  function show(plantId, { record, isUnreadable = false }) {
    store.setState(({ deck, unreadableIds }) => ({
      deck: withRecord(deck, plantId, record),
      unreadableIds: unreadableIds.filter((id) => id !== plantId).concat(isUnreadable ? [plantId] : []),
    }));
  }

  return {
    read,

    refresh: async (plantId) => show(plantId, await read(plantId)),

    /**
     * The record as stored now, which another tab may have changed. Refuses, and brings the store up
     * to date, when it cannot be read, is missing or fails `isExpected`.
     */
    async readForChange(plantId, { mayBeMissing = false, isExpected = () => true } = {}) {
      const stored = await read(plantId);
      const { record, isUnreadable } = stored;
      if (record ? isExpected(record) : mayBeMissing && !isUnreadable) return record;
      show(plantId, stored);
      if (isUnreadable) throw new AppError('plantUnreadable');
      throw new AppError(record ? 'cardChanged' : 'plantGone');
    },

    async write(record) {
      await storage.setItem(plantKey(record.plant.id), encode(record));
      show(record.plant.id, { record });
    },

    async remove(plantId) {
      await storage.removeItem(plantKey(plantId));
      show(plantId, { record: null });
    },
  };
}
