import { AppRegistry } from 'react-native';
import app from '../../../mobile/app.json';
import '../../../mobile/index.js';
import './reads.js';

AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') });
