import { AppRegistry } from 'react-native';
import app from '../../../mobile/app.json';
import '../../../mobile/index.js';
import { storage } from '../../../mobile/src/services/storage.js';
import './reads.js';

window.device.saved = async () => Object.values(await storage.getMany(await storage.getAllKeys())).join('\n');

AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') });
