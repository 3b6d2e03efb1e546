import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import app from './app.json';
import { startPush } from './src/services/push';

startPush();
AppRegistry.registerComponent(app.name, () => App);
