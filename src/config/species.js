export const SPECIES_API_URL = 'https://api.inaturalist.org/v1';
export const SPECIES_PAGE_URL = 'https://www.inaturalist.org/taxa';
export const USER_AGENT = 'FlowerNameFlashcard/1.0';
export const MAX_REQUESTS_PER_MINUTE = 60;

export const MIN_QUERY_LENGTH = 2;
export const SEARCH_DEBOUNCE_MS = 400;
export const SEARCH_TIMEOUT_MS = 8000;
export const DOWNLOAD_TIMEOUT_MS = 15_000;
