import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useReminderSync } from '../hooks/useReminderSync';
import { useUpkeep } from '../hooks/useUpkeep';
import { t } from '../i18n';
import { AddPlantScreen } from '../screens/AddPlantScreen';
import { DeckScreen } from '../screens/DeckScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PlantDetailScreen } from '../screens/PlantDetailScreen';
import { PlantEditorScreen } from '../screens/PlantEditorScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SortScreen } from '../screens/SortScreen';
import { colors } from '../styles/theme';
import { linking } from './linking';
import { SwipeBack } from './SwipeBack';
import { useInterruptedForm } from './useInterruptedForm';
import { useReminderTaps } from './useReminderTaps';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.violet, background: colors.page },
};
const DOCUMENT_TITLE = { formatter: () => t('appName') };
const SCREEN_LAYOUT = Platform.select({ ios: (props) => <SwipeBack {...props} /> });

// Functions, so that a screen's code does not run before the screen is opened.
const SCREENS = {
  Home: () => HomeScreen,
  Review: () => ReviewScreen,
  Sort: () => SortScreen,
  Deck: () => DeckScreen,
  PlantDetail: () => PlantDetailScreen,
  AddPlant: () => AddPlantScreen,
  PlantEditor: () => PlantEditorScreen,
  Settings: () => SettingsScreen,
};

export function RootStack() {
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  useUpkeep();
  useReminderSync();
  useReminderTaps(navigation, isReady);
  useInterruptedForm(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={Platform.select({ web: linking })}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={SCREEN_LAYOUT}>
        {Object.entries(SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
