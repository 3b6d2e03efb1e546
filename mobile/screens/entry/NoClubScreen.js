import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useMe } from '../../src/hooks/account';
import SignOutButton from '../settings/SignOutButton';

const NoClubScreen = () => {
    const me = useMe();
    return (
        <Screen title="Stakeboat" footer={!me.isLoading && <SignOutButton />}>
            <Loaded query={me} skeleton={[300, 70, 64]}>
                {({ memberships: [waiting] }) =>
                    waiting ? (
                        <EmptyState
                            icon="hourglass-outline"
                            title="Waiting for approval"
                            text={`${waiting.clubName} has your request. This screen moves on as soon as they approve it.`}
                        />
                    ) : (
                        <EmptyState
                            icon="people-outline"
                            title="Your club needs to invite you"
                            text="Ask any member to share the club's joining link with you."
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
};

export default NoClubScreen;
