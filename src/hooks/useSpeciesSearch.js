import { useEffect, useState } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS } from '../config/species';
import { SpeciesReference } from '../services/species';

/** `status` is 'idle', 'searching', 'found' or 'failed'. The last results stay while the next are on their way. */
export function useSpeciesSearch(text) {
  const query = text.trim();
  const isLongEnough = countGraphemes(query) >= MIN_QUERY_LENGTH;
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState({ results: [] });

  useEffect(() => {
    if (!isLongEnough) return undefined;
    const request = new AbortController();
    const settle = (status, results) =>
      !request.signal.aborted && setReply({ query, attempt, status, results });
    const timer = setTimeout(() => {
      SpeciesReference.search(query, request.signal).then(
        (results) => settle('found', results),
        () => settle('failed', []),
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
  return { status: isAnswered ? reply.status : 'searching', results: reply.results, retry };
}
