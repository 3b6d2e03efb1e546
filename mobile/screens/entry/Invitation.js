import InlineNotice from '../../components/InlineNotice';
import { useInvitation } from '../../src/hooks/memberships';

/** Names the club that a joining link's `code` leads to. */
const Invitation = ({ code, text }) => {
    const { data, error } = useInvitation(code);
    return error?.code === 'not_found' ? (
        <InlineNotice
            isNews
            tone="amber"
            title="That joining link no longer works"
            text="Ask your club for a new one."
        />
    ) : (
        <InlineNotice icon="people" title={`You're invited to ${data?.clubName ?? 'a club'}`} text={text} />
    );
};

export default Invitation;
