/* global document */
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from './App';
import { name } from './app.json';

// Takes screens that are out of sight out of the page's tab order too.
enableScreens();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
