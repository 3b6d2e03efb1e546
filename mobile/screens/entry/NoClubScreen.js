import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import IconButton from '../../components/IconButton';
import Lane from '../../components/Lane';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Shell from '../../components/Shell';
import { useMe } from '../../src/hooks/account';
import { useActiveMemberships } from '../../src/hooks/memberships';
import JoinForm from './JoinForm';
import MyClubs from './MyClubs';

const UNINVITED = {
    title: 'Your club needs to invite you',
    text: "Ask any member to share the club's joining link. Open it on this phone, or paste it below.",
};
const WAITING = {
    title: 'Your request is with the club',
    text: 'The club opens here as soon as they let you in. There is no need to keep the app open.',
};
const CHOOSING = { title: 'Choose a club', text: 'You can switch at any time in Settings.' };

const Standing = ({ isInvited, ...words }) => (
    <EmptyState
        picture={
            <Lane>
                <Shell dashed={!isInvited} solid={isInvited} />
            </Lane>
        }
        {...words}
    />
);

/** Where an account stands until a club is open: not invited, waiting for approval, or choosing among several. */
const NoClubScreen = ({ navigation }) => {
    const me = useMe();
    const hasChoice = useActiveMemberships().length > 0;
    const topBar = {
        title: 'Stakeboat',
        actions: (
            <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        ),
    };

    if (me.data?.memberships.length === 0) {
        return (
            <JoinForm {...topBar}>
                <Standing {...UNINVITED} />
            </JoinForm>
        );
    }
    return (
        <Screen {...topBar}>
            <Loaded query={me} skeleton={[260, 118]}>
                {({ memberships }) => (
                    <>
                        <Standing isInvited={hasChoice} {...(hasChoice ? CHOOSING : WAITING)} />
                        <Heading title="Your clubs" />
                        <MyClubs memberships={memberships} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default NoClubScreen;
