import InlineNotice from '../../components/InlineNotice';
import { useHasLapsed } from '../../src/hooks/account';
import { useOpenedLink } from '../../src/hooks/memberships';
import Invitation from './Invitation';

/** Says why Sign-in is showing, when a link or the server led here. */
const SignInReason = () => {
    const link = useOpenedLink();
    const hasLapsed = useHasLapsed();

    if (link?.code) return <Invitation code={link.code} text="Create an account or sign in, then ask to join." />;
    if (link) return <InlineNotice icon="calendar-outline" title="Sign in to see that session" />;
    return (
        hasLapsed && (
            <InlineNotice
                isNews
                title="You were signed out"
                text="Anything that was waiting will be sent once you sign in again."
            />
        )
    );
};

export default SignInReason;
