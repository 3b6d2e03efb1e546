import CalendarScreen from '../screens/calendar/CalendarScreen';
import { CHAT_SCREENS } from '../screens/chat/routes';
import { CLUB_SCREENS, CLUB_TAB } from '../screens/club/routes';
import { COACHING_SCREENS } from '../screens/coaching/routes';
import { CONDITIONS_SCREENS } from '../screens/conditions/routes';
import { ERG_SCREENS, ERG_TAB } from '../screens/erg/routes';
import { FLEET_SCREENS, FLEET_TAB } from '../screens/fleet/routes';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import { PAYMENT_SCREENS, PAYMENTS_IN_CLUB_TAB } from '../screens/payments/routes';
import SessionScreen from '../screens/session/SessionScreen';
import { SETTINGS_SCREENS } from '../screens/settings/routes';

/** Each tab has its own stack, and the route name `<title>Tab`. */
export const TABS = [
    { title: 'Home', icon: 'home-outline', screens: { Home: HomeScreen } },
    { title: 'Calendar', icon: 'calendar-outline', screens: { Calendar: CalendarScreen } },
    { title: 'Erg', icon: 'speedometer-outline', screens: ERG_TAB },
    { title: 'Fleet', icon: 'boat-outline', screens: FLEET_TAB },
    { title: 'Club', icon: 'people-outline', screens: { ...CLUB_TAB, ...PAYMENTS_IN_CLUB_TAB } },
];

/** These cover the tabs, and can be opened from anywhere. */
export const OVER_TABS = {
    Inbox: InboxScreen,
    Session: SessionScreen,
    ...CHAT_SCREENS,
    ...CLUB_SCREENS,
    ...COACHING_SCREENS,
    ...CONDITIONS_SCREENS,
    ...ERG_SCREENS,
    ...FLEET_SCREENS,
    ...PAYMENT_SCREENS,
    ...SETTINGS_SCREENS,
};
