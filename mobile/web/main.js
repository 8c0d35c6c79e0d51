import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { name } from '../app.json';
import '../index';
import { followNewBuilds } from './newBuilds';

followNewBuilds();

// Takes the tabs that are not showing out of the page, as a phone does.
enableScreens();

AppRegistry.runApplication(name, { rootTag: document.getElementById('app') });
