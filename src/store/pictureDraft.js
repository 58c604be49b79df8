import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/AppError';

/**
 * The picture chosen in the editor, as a resized temporary file until Save keeps it. The newest choice
 * wins, and every file that is not the chosen one is deleted.
 */
export function createPictureDraft({ resize, discard, fetchImage }) {
  const draft = createStore(() => ({ picture: null, isBusy: false, error: null }));
  let newestChoice = null;

  function replace(picture) {
    const old = draft.getState().picture;
    draft.setState({ picture, isBusy: false });
    if (old) discard(old.uri);
  }

  async function resizeAndDiscard(sourceUri) {
    try {
      return await resize(sourceUri);
    } finally {
      discard(sourceUri);
    }
  }

  function choose(preparing, details) {
    draft.setState({ isBusy: true, error: null });
    const choice = preparing.then(
      (uri) => (choice === newestChoice ? replace({ uri, ...details }) : discard(uri)),
      (error) => choice === newestChoice && draft.setState({ isBusy: false, error }),
    );
    newestChoice = choice;
  }

  return {
    draft,

    chooseFile: (uri) => choose(resizeAndDiscard(uri), { credit: null }),

    chooseReferencePhoto({ imageUrl, credit }) {
      const preparing = fetchImage(imageUrl)
        .then(resizeAndDiscard)
        .catch((cause) => Promise.reject(new AppError('downloadFailed', { cause })));
      choose(preparing, { credit, imageUrl });
    },

    hasChosen: () => newestChoice !== null,

    showError: (error) => draft.setState({ error }),

    /** Waits for a picture that is on its way. `hasFailed` says that it did not arrive, or was abandoned. */
    async settled() {
      const wasBusy = draft.getState().isBusy;
      while (newestChoice && draft.getState().isBusy) await newestChoice;
      const { picture, error } = draft.getState();
      return { picture, hasFailed: wasBusy && (error !== null || newestChoice === null) };
    },

    abandon() {
      newestChoice = null;
      replace(null);
    },
  };
}
