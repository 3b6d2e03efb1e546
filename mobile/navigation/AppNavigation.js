import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import NoClubScreen from '../screens/entry/NoClubScreen';
import SignInScreen from '../screens/entry/SignInScreen';
import { useAccount } from '../src/context/AccountContext';
import { MembershipProvider } from '../src/context/MembershipContext';
import { useMe } from '../src/hooks/account';
import { useColours } from '../src/theme';
import ClubNavigator from './ClubNavigator';
import ScreenStack from './ScreenStack';

const SIGNED_OUT = { SignIn: SignInScreen };
const WITHOUT_A_CLUB = { NoClub: NoClubScreen };

const SignedIn = () => {
    const membership = useMe().data?.memberships.find(({ status }) => status === 'active');
    if (!membership) return <ScreenStack screens={WITHOUT_A_CLUB} />;
    return (
        <MembershipProvider key={membership.id} membership={membership}>
            <ClubNavigator />
        </MembershipProvider>
    );
};

const AppNavigation = () => {
    const { scheme, page } = useColours();
    const theme = { ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: page } };
    return (
        <NavigationContainer theme={theme}>
            {useAccount() ? <SignedIn /> : <ScreenStack screens={SIGNED_OUT} />}
        </NavigationContainer>
    );
};

export default AppNavigation;
