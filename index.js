import { registerRootComponent } from 'expo';
import App from './App';
import { keepSplash } from './src/services/splash';

keepSplash();
registerRootComponent(App);
