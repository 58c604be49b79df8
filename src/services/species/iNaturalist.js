import { create } from 'axios';
import { DOWNLOAD_TIMEOUT_MS, SEARCH_TIMEOUT_MS } from '../../config/species';
import { createRequestPace } from './requestPace';
import { licensedPhotosOf, PLANT_KINGDOM, plantsOf } from './taxon';

const FILTER = {
  taxon_id: PLANT_KINGDOM,
  is_active: true,
  per_page: 20,
  rank: 'genus,genushybrid,species,hybrid,subspecies,variety,form',
};

/** The service's name for a device locale. Its plain "zh" is Traditional Chinese. */
export function localeOf({ languageCode, languageScriptCode, languageRegionCode }) {
  const isTraditional = languageScriptCode
    ? languageScriptCode === 'Hant'
    : ['TW', 'HK', 'MO'].includes(languageRegionCode);
  return languageCode === 'zh' && !isTraditional ? 'zh-CN' : languageCode;
}

export function createINaturalist({ baseURL, headers, locale, download }) {
  const http = create({ baseURL, headers, timeout: SEARCH_TIMEOUT_MS });
  const waitForTurn = createRequestPace();

  async function get(path, options) {
    await waitForTurn(options.signal);
    return (await http.get(path, options)).data;
  }

  return {
    async search(query, signal) {
      const params = { q: query.trim(), ...FILTER, locale };
      return plantsOf(await get('/taxa/autocomplete', { params, signal }));
    },

    async photos(sourceId, signal) {
      return licensedPhotosOf(await get(`/taxa/${encodeURIComponent(sourceId)}`, { signal }));
    },

    async fetchImage(url, signal) {
      const request = new AbortController();
      const giveUp = () => request.abort();
      const timer = setTimeout(giveUp, DOWNLOAD_TIMEOUT_MS);
      signal?.addEventListener('abort', giveUp);
      try {
        return await download(url, request.signal);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
