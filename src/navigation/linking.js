import { findRecord } from '../domain/deck';
import { store } from '../store';

// The browser's address lists the screens over Home in its query, as in /?deck&plant=<id>&editor=<id>, because a
// static file server knows no other path than /. Of a screen's parameters only the plant's id goes into it.

const WORD_OF_SCREEN = {
  Review: 'review',
  Sort: 'sort',
  Deck: 'deck',
  PlantDetail: 'plant',
  AddPlant: 'add',
  PlantEditor: 'editor',
  Settings: 'settings',
};

const partOf = ({ name, params }) =>
  WORD_OF_SCREEN[name] + (params?.plantId ? `=${encodeURIComponent(params.plantId)}` : '');

const routeOf = ([word, plantId]) => ({
  name: Object.keys(WORD_OF_SCREEN).find((name) => WORD_OF_SCREEN[name] === word),
  params: plantId ? { plantId } : {},
});

function canOpen({ name, params: { plantId } }) {
  if (name === 'PlantDetail') return Boolean(plantId);
  // The editor would take a deleted plant for a new one. The plant's own screen says that it is gone.
  if (name === 'PlantEditor' && plantId) return findRecord(store.getState().deck, plantId) !== null;
  return name !== undefined;
}

export const linking = {
  getPathFromState({ routes }) {
    const parts = routes.filter(({ name }) => name !== 'Home').map(partOf);
    return parts.length > 0 ? `/?${parts.join('&')}` : '/';
  },

  getStateFromPath(path) {
    const routes = [...new URLSearchParams(path.split('?')[1])].map(routeOf);
    return { routes: [{ name: 'Home' }, ...routes.filter(canOpen)] };
  },
};
