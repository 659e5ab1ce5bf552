import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/App';
// Registers what must run when a notification wakes the app without a screen.
import './src/background';

AppRegistry.registerComponent(name, () => App);
