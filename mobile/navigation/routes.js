import CalendarScreen from '../screens/calendar/CalendarScreen';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import SessionScreen from '../screens/session/SessionScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

/** Each tab has its own stack, and the route name `<title>Tab`. */
export const TABS = [
    { title: 'Home', icon: 'home-outline', screens: { Home: HomeScreen } },
    { title: 'Calendar', icon: 'calendar-outline', screens: { Calendar: CalendarScreen } },
];

/** These cover the tabs, and can be opened from anywhere. */
export const OVER_TABS = {
    Inbox: InboxScreen,
    Session: SessionScreen,
    Settings: SettingsScreen,
};
