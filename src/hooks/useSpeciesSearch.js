import { useEffect, useState } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS } from '../config/species';
import { foldText } from '../domain/names/fold';
import { logError } from '../services/log';
import { SpeciesReference } from '../services/species';

const beginsWith = (text, start) => foldText(text).startsWith(foldText(start));

/**
 * `status` is 'idle', 'searching', 'found' or 'failed'. While the next results are on their way, the last
 * stay only if the query has just grown or shrunk.
 */
export function useSpeciesSearch(text) {
  const query = text.trim();
  const isLongEnough = countGraphemes(query) >= MIN_QUERY_LENGTH;
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState({ query: '', results: [] });

  useEffect(() => {
    if (!isLongEnough) return undefined;
    const request = new AbortController();
    const settle = (status, results) =>
      !request.signal.aborted && setReply({ query, attempt, status, results });
    const timer = setTimeout(() => {
      SpeciesReference.search(query, request.signal).then(
        (results) => settle('found', results),
        (error) => {
          if (!request.signal.aborted) logError('searching for species', error);
          settle('failed', []);
        },
      );
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [query, isLongEnough, attempt]);

  const retry = () => setAttempt(attempt + 1);
  if (!isLongEnough) return { status: 'idle', results: [], retry };
  const isAnswered = reply.query === query && reply.attempt === attempt;
  const isSameSearch = beginsWith(query, reply.query) || beginsWith(reply.query, query);
  return {
    status: isAnswered ? reply.status : 'searching',
    results: isSameSearch ? reply.results : [],
    retry,
  };
}
