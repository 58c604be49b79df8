import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const spares = createStore('flowers-spares', 'spares');

export const write = async (key, text) => set(key, text, spares);
export const read = async (key) => (await get(key, spares)) ?? null;
export const list = async () => keys(spares);
export const remove = async (key) => del(key, spares);
export const removeAll = async () => clear(spares);
