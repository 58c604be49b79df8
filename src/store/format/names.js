const APP_PREFIX = 'flowers/';
const PLANT_PREFIX = `${APP_PREFIX}plant/`;
export const SETTINGS_KEY = `${APP_PREFIX}settings`;
export const OPEN_FORM_KEY = `${APP_PREFIX}open-form`;
export const UNUSED_KEY = `${APP_PREFIX}unused`;

export const isAppKey = (key) => key.startsWith(APP_PREFIX);
export const plantKey = (plantId) => PLANT_PREFIX + plantId;
export const plantIdOfKey = (key) => (key.startsWith(PLANT_PREFIX) ? key.slice(PLANT_PREFIX.length) : null);

/** True of the keys that hold the learner's work: a plant's, and the settings'. */
export const isDeckKey = (key) => key === SETTINGS_KEY || key.startsWith(PLANT_PREFIX);

// A picture's name holds its plant's id, so its owner is known even when that record cannot be read.
// A valid record has such a name, which keeps its id and its picture fit to be file names.
const PICTURE_URI = /^pictures\/([\w-]{1,200})\.\w{1,32}\.jpg$/;
export const pictureUri = (plantId, uuid) => `pictures/${plantId}.${uuid.slice(-8)}.jpg`;
export const plantIdOfPicture = (imageUri) => PICTURE_URI.exec(imageUri)?.[1] ?? null;
