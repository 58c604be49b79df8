export const MAX_PLANTS = 10_000;
export const MAX_SOURCE_PICTURE_MB = 50;
export const PICTURE_LONG_SIDE = 1280;
export const JPEG_QUALITY = 0.8;

export const MAX_DISPLAY_NAME = 60;
export const MAX_OTHER_NAME = 120;
export const MAX_ALT_NAMES = 5;
export const MAX_NOTE = 500;

export const HISTORY_SHOWN = 20;
