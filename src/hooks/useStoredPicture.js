import { useCallback, useEffect, useState } from 'react';
import { open } from '../services/pictureFiles';

/** Opens a stored picture: `uri` once it can be shown, `isMissing` when it is gone or `onError` was called. */
export function useStoredPicture(imageUri) {
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    let isWanted = true;
    const opening = open(imageUri).catch(() => null);
    opening.then((picture) => isWanted && setOpened({ imageUri, uri: picture?.uri ?? null }));
    return () => {
      isWanted = false;
      opening.then((picture) => picture?.close());
    };
  }, [imageUri]);

  const isCurrent = opened?.imageUri === imageUri;
  return {
    uri: isCurrent ? opened.uri : null,
    isMissing: isCurrent && opened.uri === null,
    onError: useCallback(() => setOpened({ imageUri, uri: null }), [imageUri]),
  };
}
