import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus, EventType } from '@notifee/react-native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand';
import { brand } from '../theme/palettes';
import { TOPIC_WORDS } from '../utils/topicWords';
import { credentials } from './credentials';
import PushGateway from './pushGateway';
import { storage } from './storage';

// On disk, because a push can wake the app without opening it.
const ENROLLED = 'push/enrolled';

/** `about` is the data of a tapped notification, until the screen that it names has been opened. */
export const tappedPush = createStore(() => ({ about: null }));

const noteTap = ({ notification }) => tappedPush.setState({ about: notification.data });

const noteEvent = async ({ type, detail }) => type === EventType.PRESS && noteTap(detail);

// Android reads a notification's words as HTML.
const asText = (words) => (Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words);

const display = async ({ title, body, data }) => {
    const isAlreadyOnScreen = data.topic === 'messages' && AppState.currentState === 'active';
    // A sign-out with no signal never reaches the server, which goes on pushing.
    if (isAlreadyOnScreen || !(await storage.getItem(ENROLLED))) return;
    const channelId = await notifee.createChannel({
        id: data.topic,
        name: TOPIC_WORDS[data.topic]?.title ?? 'Other',
        importance: AndroidImportance.HIGH,
        sound: 'default',
    });
    await notifee.displayNotification({
        title: asText(title),
        body: asText(body),
        data,
        ios: { sound: 'default', threadId: data.topic },
        android: {
            channelId,
            smallIcon: 'ic_notification',
            color: brand.violet,
            pressAction: { id: 'default' },
            style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
        },
    });
};

let enrolledToken;

const enrol = async () => {
    const { token } = credentials.getState();
    if (!token || token === enrolledToken) return;
    enrolledToken = token;
    try {
        await notifee.requestPermission();
        await PushGateway.register(token);
        if (token === credentials.getState().token) await storage.setItem(ENROLLED, 'yes');
    } catch {
        // Tried again when the signal or the member next returns.
        enrolledToken = undefined;
    }
};

const followSignIn = async ({ token }, before) => {
    if (token) {
        enrol();
        // iOS reports the tap that launched the app as an event, like any other.
        const launchedBy = Platform.OS === 'android' && (await notifee.getInitialNotification());
        if (launchedBy) noteTap(launchedBy);
    } else if (before.token) {
        tappedPush.setState({ about: null });
        await Promise.all([storage.removeItem(ENROLLED), notifee.cancelAllNotifications()]);
    }
};

/** Called once, outside any component, so that pushes and taps are heard while no screen is up. */
export const startPush = () => {
    if (!PushGateway) return;
    PushGateway.onNotification(display);
    notifee.onForegroundEvent(noteEvent);
    notifee.onBackgroundEvent(noteEvent);
    credentials.subscribe(followSignIn);
    for (const manager of [onlineManager, focusManager]) manager.subscribe((isBack) => isBack && enrol());
};

/** 'on', 'refused' in the phone's settings, or 'absent' from this build. */
export const readPushStanding = async () => {
    if (!PushGateway) return 'absent';
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.DENIED ? 'refused' : 'on';
};
