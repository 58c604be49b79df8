import { foldText } from './names/fold';

export function findDuplicate(deck, displayName, ownId) {
  const key = foldText(displayName);
  const isTwin = ({ plant }) => plant.id !== ownId && foldText(plant.displayName) === key;
  return deck.records.find(isTwin)?.plant ?? null;
}
