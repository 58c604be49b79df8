import { create } from 'axios';
import { DOWNLOAD_TIMEOUT_MS, SEARCH_TIMEOUT_MS } from '../../config/species';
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
  return {
    async search(query, signal) {
      const params = { q: query.trim(), ...FILTER, locale };
      return plantsOf((await http.get('/taxa/autocomplete', { params, signal })).data);
    },

    async photos(sourceId, signal) {
      return licensedPhotosOf((await http.get(`/taxa/${encodeURIComponent(sourceId)}`, { signal })).data);
    },

    async fetchImage(url) {
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), DOWNLOAD_TIMEOUT_MS);
      try {
        return await download(url, deadline.signal);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
