import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { resizePicture } from '../services/pictureResizer';
import { SpeciesReference } from '../services/species';
import { discard } from '../services/temporaryFiles';
import { createPictureDraft } from '../store/pictureDraft';

const fetchImage = (url) => SpeciesReference.fetchImage(url);

/** The editor's picture, and the photos that the reference offers for `species`. */
export function usePictureDraft({ species, recoveredUri }) {
  const [controls] = useState(() => createPictureDraft({ resize: resizePicture, discard, fetchImage }));
  const [offer, setOffer] = useState({ status: 'loading', photos: species?.imageUrl ? [species] : [] });

  useEffect(() => {
    if (recoveredUri) controls.chooseFile(recoveredUri);
    else if (species?.imageUrl) controls.chooseReferencePhoto(species);
    return controls.abandon;
  }, [controls, species, recoveredUri]);

  useEffect(() => {
    if (!species) return undefined;
    const request = new AbortController();
    SpeciesReference.photos(species.sourceId, request.signal).then(
      (photos) => {
        if (request.signal.aborted) return;
        const others = photos.filter(({ imageUrl }) => imageUrl !== species.imageUrl);
        setOffer({ status: 'loaded', photos: species.imageUrl ? [species, ...others] : others });
        if (others.length > 0 && !controls.hasChosen()) controls.chooseReferencePhoto(others[0]);
      },
      () => !request.signal.aborted && setOffer((shown) => ({ ...shown, status: 'failed' })),
    );
    return () => request.abort();
  }, [controls, species]);

  return { ...useStore(controls.draft), ...controls, offer: species ? offer : null };
}
