import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { OUTSIDE_A_CLUB, SIGNED_OUT } from '../screens/entry/routes';
import { useAccount } from '../src/context/AccountContext';
import { MembershipProvider } from '../src/context/MembershipContext';
import { useOpenMembership } from '../src/hooks/memberships';
import { useColours } from '../src/theme';
import ClubNavigator from './ClubNavigator';
import LinkFollower from './LinkFollower';
import ScreenStack from './ScreenStack';

const Container = ({ children }) => {
    const { scheme, page } = useColours();
    const theme = { ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: page } };
    return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
};

// The key starts each club afresh, so that no screen of one stays open in another.
const SignedIn = () => {
    const membership = useOpenMembership();
    const screens = (
        <Container>
            {membership ? <ClubNavigator /> : <ScreenStack screens={OUTSIDE_A_CLUB} />}
            <LinkFollower />
        </Container>
    );
    if (!membership) return screens;
    return (
        <MembershipProvider key={membership.id} membership={membership}>
            {screens}
        </MembershipProvider>
    );
};

const AppNavigation = () =>
    useAccount() ? (
        <SignedIn />
    ) : (
        <Container>
            <ScreenStack screens={SIGNED_OUT} />
        </Container>
    );

export default AppNavigation;
