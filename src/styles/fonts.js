import { KronaOne_400Regular } from '@expo-google-fonts/krona-one/400Regular';
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_400Regular_Italic } from '@expo-google-fonts/open-sans/400Regular_Italic';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Platform } from 'react-native';

export const FONT_FILES = {
  KronaOne_400Regular,
  OpenSans_400Regular,
  OpenSans_400Regular_Italic,
  OpenSans_700Bold,
  Ionicons,
};

// For a script that the font lacks, a phone takes its system font by itself; a browser has to be told.
const family = (name) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  heading: family('KronaOne_400Regular'),
  body: family('OpenSans_400Regular'),
  italic: family('OpenSans_400Regular_Italic'),
  bold: family('OpenSans_700Bold'),
};
