import { registerRootComponent } from 'expo';
import App from './App';
import { beginStartup } from './src/hooks/useStartup';
import { keepSplash } from './src/services/splash';

keepSplash();
beginStartup();
registerRootComponent(App);
