import { decodeOpenForm, encode, OPEN_FORM_KEY } from '../format';

// Android may kill the app while the camera is open, so the editor's text is set aside meanwhile.
export function createFormActions({ storage }) {
  return {
    setFormAside: (form) => storage.setItem(OPEN_FORM_KEY, encode(form)),

    async takeFormBack() {
      const text = await storage.getItem(OPEN_FORM_KEY);
      if (text) await storage.removeItem(OPEN_FORM_KEY);
      return decodeOpenForm(text);
    },
  };
}
