import { useEffect, useState } from 'react';
import { holdPicture, uriIfHeld } from '../services/openPictures';

/** Opens a stored picture: `uri` once it can be shown, `isMissing` when it is gone or `onError` was called. */
export function useStoredPicture(imageUri) {
  const [opened, setOpened] = useState(() => uriIfHeld(imageUri) && { imageUri, uri: uriIfHeld(imageUri) });

  useEffect(() => {
    let isWanted = true;
    const { opening, release } = holdPicture(imageUri);
    opening.then((uri) => isWanted && setOpened({ imageUri, uri }));
    return () => {
      isWanted = false;
      release();
    };
  }, [imageUri]);

  const isCurrent = opened?.imageUri === imageUri;
  return {
    uri: isCurrent ? opened.uri : null,
    isMissing: isCurrent && opened.uri === null,
    onError: () => setOpened({ imageUri, uri: null }),
  };
}
