import { useEffect, useState } from 'react';
import { logError } from '../services/log';
import { list } from '../services/pictureFiles';
import { plantIdOfPicture } from '../store/format';

/** Each plant id's stored picture, going by the files' names alone. */
export function usePicturesByPlant() {
  const [pictures, setPictures] = useState(() => new Map());
  useEffect(() => {
    list().then(
      (imageUris) =>
        setPictures(new Map(imageUris.map((imageUri) => [plantIdOfPicture(imageUri), imageUri]))),
      (error) => logError('listing pictures', error),
    );
  }, []);
  return pictures;
}
