import { Linking } from 'react-native';
import { showToast } from './toast';

export const openInBrowser = (url) =>
    Linking.openURL(url).catch(() => showToast('The page did not open.', 'This phone needs a web browser.', 'red'));
