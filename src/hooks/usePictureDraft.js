import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { resizePicture } from '../services/pictureResizer';
import { SpeciesReference } from '../services/species';
import { discard } from '../services/temporaryFiles';
import { createPhotoOffer } from '../store/photoOffer';
import { createPictureDraft } from '../store/pictureDraft';

const fetchImage = (url, signal) => SpeciesReference.fetchImage(url, signal);

/**
 * The editor's picture, and the reference's photos. Those of a chosen `species` are fetched at once, and
 * the first is suggested. Nothing about any other plant is sent before `lookForPhotos`.
 */
export function usePictureDraft({ species, recoveredUri }) {
  const [chooser] = useState(() => createPictureDraft({ resize: resizePicture, discard, fetchImage }));
  const [finder] = useState(() =>
    createPhotoOffer({ reference: SpeciesReference, suggest: species && chooser.suggest }),
  );
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    if (recoveredUri) chooser.chooseFile(recoveredUri);
    if (species) finder.lookFor(species);
    return () => {
      chooser.abandon();
      finder.abandon();
    };
  }, [chooser, finder, species, recoveredUri]);

  function retry() {
    chooser.retry();
    finder.retry();
    setRetries((count) => count + 1);
  }

  const state = useStore(chooser.draft);
  const offer = useStore(finder.offer);
  return { ...state, ...chooser, offer, lookForPhotos: finder.lookFor, retry, retries };
}
