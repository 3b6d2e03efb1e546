import { SETTINGS_SCREENS } from '../settings/routes';
import CreateAccountScreen from './CreateAccountScreen';
import LostPasswordScreen from './LostPasswordScreen';
import NoClubScreen from './NoClubScreen';
import ResetCodeScreen from './ResetCodeScreen';
import SignInScreen from './SignInScreen';

export const SIGNED_OUT = {
    SignIn: SignInScreen,
    CreateAccount: CreateAccountScreen,
    LostPassword: LostPasswordScreen,
    ResetCode: ResetCodeScreen,
};

export const OUTSIDE_A_CLUB = { NoClub: NoClubScreen, ...SETTINGS_SCREENS };
