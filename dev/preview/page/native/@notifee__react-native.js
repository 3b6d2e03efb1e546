// Notifications are kept in `device.notifications`, and beside the demo's phone they are shown as banners.
export const AndroidImportance = {};
export const AndroidStyle = {};
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { PRESS: 1 };

const SHOWN_MS = 8000;
const BANNER = `position: fixed; top: 16px; right: 16px; width: 340px; padding: 14px 16px; background: #1a1a1a;
    font-weight: 400; text-align: left; box-shadow: 0 8px 24px #0005`;

let observe;
window.device.notifications = [];

const showBanner = ({ title, body, press }) => {
    const page = window.parent.document;
    const banner = Object.assign(page.createElement('button'), { style: BANNER });
    banner.append(Object.assign(page.createElement('b'), { textContent: title }), page.createElement('br'), body);
    banner.addEventListener('click', () => {
        banner.remove();
        press();
    });
    page.body.append(banner);
    window.parent.setTimeout(banner.remove.bind(banner), SHOWN_MS);
};

const getNotificationSettings = async () => ({
    authorizationStatus:
        AuthorizationStatus[localStorage.getItem('device/notifications') === 'refused' ? 'DENIED' : 'AUTHORIZED'],
});

export default {
    getNotificationSettings,
    requestPermission: getNotificationSettings,
    createChannel: async ({ id }) => id,
    onForegroundEvent: (observer) => void (observe = observer),
    onBackgroundEvent: () => {},
    cancelAllNotifications: async () => void (window.device.notifications = []),
    displayNotification: async (notification) => {
        const shown = { ...notification, press: () => observe({ type: EventType.PRESS, detail: { notification } }) };
        window.device.notifications.push(shown);
        if (window.parent !== window) showBanner(shown);
    },
};
