import '@fontsource-variable/inter';
import ionicons from '../../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import './device.js';

document.fonts.add(await new FontFace('Ionicons', `url(${ionicons})`).load());

// Loaded only now, because the app's libraries look at the device as they start.
await import('./run.js');
