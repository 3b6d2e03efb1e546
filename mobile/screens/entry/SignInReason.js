import InlineNotice from '../../components/InlineNotice';
import Invitation from './Invitation';

/** Says why Sign-in is showing: a `link` led here, or else the server did. */
const SignInReason = ({ link }) => {
    if (link?.code) return <Invitation code={link.code} text="Create an account or sign in, then ask to join." />;
    if (link) return <InlineNotice icon="calendar-outline" title="Sign in to see that session" />;
    return (
        <InlineNotice
            isNews
            title="You were signed out"
            text="Anything that was waiting will be sent once you sign in again."
        />
    );
};

export default SignInReason;
