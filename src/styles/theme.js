export const colors = {
  page: '#fffbff',
  surface: '#ffffff',
  ink: '#1d1022',
  text: '#3b3b3b',
  muted: '#645b68',
  line: '#e6dcea',
  outline: '#8c8190',
  scrim: 'rgba(29, 16, 34, 0.6)',
  violet: '#991cca',
  violetLight: '#a63fd1',
  violetDeep: '#721099',
  violetTint: '#f5e9fb',
  violetHaze: '#fbf2fd',
  green: '#0f7d2c',
  greenBright: '#6cf294',
  greenTint: '#e6f6ea',
  red: '#ca1c1f',
  redTint: '#fdeeee',
  orange: '#ed8a34',
  orangeMark: '#ffc892',
  orangeText: '#9c4a00',
  orangeTint: '#fff0e0',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { control: 8, card: 20, pill: 999 };
export const TARGET_SIZE = 48;
/** How far Home's pill bar floats over the content above it. */
export const PILL_OVERLAP = 32;

/** Full width on a phone, a centred column on a tablet. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' };
export const centred = { alignItems: 'center', justifyContent: 'center' };
export const row = { flexDirection: 'row', alignItems: 'center' };
export const pressed = { opacity: 0.7 };
