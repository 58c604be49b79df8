import * as SplashScreen from 'expo-splash-screen';

export const keepSplash = () => SplashScreen.preventAutoHideAsync();
export const hideSplash = () => SplashScreen.hide();
