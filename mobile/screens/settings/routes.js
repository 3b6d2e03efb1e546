import JoinClubScreen from '../entry/JoinClubScreen';
import AccountScreen from './AccountScreen';
import SettingsScreen from './SettingsScreen';

export const SETTINGS_SCREENS = { Settings: SettingsScreen, Account: AccountScreen, JoinClub: JoinClubScreen };
