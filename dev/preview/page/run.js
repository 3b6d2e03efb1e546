import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import app from '../../../mobile/app.json';
import '../../../mobile/index.js';
import { storage } from '../../../mobile/src/services/storage.js';
import './reads.js';

window.device.saved = async () => Object.values(await storage.getMany(await storage.getAllKeys())).join('\n');

// As on a phone, a tab that is not open leaves the page.
enableScreens();

AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') });
