import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { name } from '../app.json';
import '../index';
import { followNewBuilds } from './newBuilds';
import { takeOverSharedPage } from './takeOver';

followNewBuilds();

// Takes the tabs that are not showing out of the page, as a phone does.
enableScreens();

const rootTag = document.getElementById('app');
takeOverSharedPage(rootTag);
AppRegistry.runApplication(name, { rootTag });
