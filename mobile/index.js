import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';

// Metro loads a module at its first use. Plural rules and Notifee's handlers must be set before any screen is.
import './src/services/catalogues';
import './src/services/notifier';

AppRegistry.registerComponent(name, () => App);
