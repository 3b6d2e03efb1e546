import { useMe } from '../../src/hooks/account';
import FormIntro from './FormIntro';
import Invitation from './Invitation';
import JoinForm from './JoinForm';

const JoinClubScreen = ({ navigation, route }) => {
    const { data: me } = useMe();
    const code = route.params?.code;
    // A club that opens at once has already taken this screen's place.
    const close = () => navigation.canGoBack() && navigation.goBack();

    return (
        <JoinForm title="Join a club" code={code} onJoined={close}>
            {code ? (
                <Invitation code={code} memberships={me?.memberships} text="The club approves each person who asks." />
            ) : (
                <FormIntro
                    icon="people-outline"
                    title="Got a code?"
                    text="Any member can share their club's joining link with you."
                />
            )}
        </JoinForm>
    );
};

export default JoinClubScreen;
