import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/AppError';
import { logError } from '../services/log';

/**
 * The picture chosen in the editor, as a resized temporary file until Save keeps it. The newest choice
 * wins, and every file that is not the chosen one is deleted.
 *
 * A choice is { credit, imageUrl, isSuggested }. It is `coming`, then `failed` or, with a `uri`, the `picture`.
 */
export function createPictureDraft({ resize, discard, fetchImage }) {
  const draft = createStore(() => ({
    picture: null,
    coming: null,
    failed: null,
    error: null,
    isPicking: false,
  }));
  let preparation = null;

  function replace(picture) {
    const old = draft.getState().picture;
    draft.setState({ picture, coming: null });
    if (old) discard(old.uri);
  }

  function showError(error, outcome) {
    logError('getting a picture', error);
    draft.setState({ error, ...outcome });
  }

  const resizeAndDiscard = (sourceUri) => resize(sourceUri).finally(() => discard(sourceUri));

  async function choose(choice, prepare) {
    preparation?.abort();
    preparation = new AbortController();
    const { signal } = preparation;
    draft.setState({ coming: choice, failed: null, error: null });
    try {
      const uri = await prepare(signal);
      if (signal.aborted) discard(uri);
      else replace({ ...choice, uri });
    } catch (error) {
      if (!signal.aborted) showError(error, { coming: null, failed: choice });
    }
  }

  const chooseFile = (uri) => choose({ credit: null }, () => resizeAndDiscard(uri));

  const chooseReferencePhoto = ({ credit, imageUrl, isSuggested }) =>
    choose({ credit, imageUrl, isSuggested }, (signal) =>
      fetchImage(imageUrl, signal)
        .then(resizeAndDiscard)
        .catch((cause) => Promise.reject(new AppError('downloadFailed', { cause }))),
    );

  const untilAtRest = () =>
    new Promise((resolve) => {
      const unsubscribe = draft.subscribe((state) => {
        if (state.coming || state.isPicking) return;
        unsubscribe();
        resolve(state);
      });
    });

  return {
    draft,
    chooseFile,
    chooseReferencePhoto,

    /** Chooses the file that `openPicker` resolves to, if any. */
    async pickFile(openPicker) {
      if (draft.getState().isPicking) return;
      draft.setState({ isPicking: true });
      const uri = await openPicker().catch(showError);
      const isAbandoned = !draft.getState().isPicking;
      if (uri && isAbandoned) discard(uri);
      else if (uri) chooseFile(uri);
      draft.setState({ isPicking: false });
    },

    /** Takes the reference photo that `finding` resolves to, if any, unless the learner has chosen by then. */
    async suggest(finding) {
      const { picture, coming, failed } = draft.getState();
      if (picture || coming || failed) return;
      const suggestion = { isSuggested: true };
      draft.setState({ coming: suggestion });
      const photo = await finding;
      if (draft.getState().coming !== suggestion) return;
      if (photo) chooseReferencePhoto({ ...photo, ...suggestion });
      else draft.setState({ coming: null });
    },

    retry() {
      const { failed } = draft.getState();
      if (failed?.imageUrl) chooseReferencePhoto(failed);
    },

    /**
     * Waits for a picture that is on its way, or for the one that the learner picks in its place.
     * `hasFailed` says that it did not arrive, or was abandoned.
     */
    async settled() {
      if (!draft.getState().coming) return { picture: draft.getState().picture, hasFailed: false };
      const { picture, failed } = await untilAtRest();
      return { picture, hasFailed: picture === null || failed !== null };
    },

    abandon() {
      preparation?.abort();
      replace(null);
      draft.setState(draft.getInitialState());
    },
  };
}
