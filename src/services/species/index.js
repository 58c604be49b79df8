import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { SPECIES_API_URL, USER_AGENT } from '../../config/species';
import { download } from '../temporaryFiles';
import { createINaturalist, localeOf } from './iNaturalist';

/**
 * search(query, signal)    -> [{ sourceId, name, scientificName, matchedName, thumbnailUrl, imageUrl, credit }]
 * photos(sourceId, signal) -> [{ thumbnailUrl, imageUrl, credit }], licensed ones only
 * fetchImage(url, signal)  -> the uri of a temporary file
 */
export const SpeciesReference =
  // Tested in place, so that a normal build leaves out the stand-in and its pictures.
  process.env.EXPO_PUBLIC_SPECIES_REFERENCE === 'stand-in'
    ? require('./standIn').standIn
    : createINaturalist({
        baseURL: SPECIES_API_URL,
        // A browser does not let a page set this header.
        headers: Platform.OS === 'web' ? {} : { 'User-Agent': USER_AGENT },
        locale: localeOf(getLocales()[0]),
        download,
      });
