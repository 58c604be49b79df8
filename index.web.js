/* eslint-disable import/no-duplicates -- a named import runs only when used, and import() needs Expo set up */
import 'expo';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { InteractionManager } from 'react-native-web';
import { beginStartup } from './src/hooks/useStartup';

// Without a deadline a list adds rows when the browser is idle, which Chromium may never report after a mouse wheel.
InteractionManager.setDeadline(16);

// The screens are a second file, which the browser fetches and parses while React, the fonts and the deck load.
const app = import('./App');
beginStartup();
registerRootComponent(lazy(() => app));
