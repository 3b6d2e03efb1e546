import InlineNotice from '../../components/InlineNotice';
import { useInvitation } from '../../src/hooks/memberships';

/** Names the club that a joining link's `code` leads to. */
const Invitation = ({ code, memberships = [], text }) => {
    const { data, error } = useInvitation(code);
    const mine = memberships.find(({ clubId }) => clubId === data?.clubId);

    if (error?.code === 'not_found') {
        return (
            <InlineNotice
                isNews
                tone="amber"
                title="That joining link no longer works"
                text="Ask your club for a new one."
            />
        );
    }
    if (mine) {
        const standing = mine.status === 'active' ? "You're already in" : "You've already asked to join";
        return <InlineNotice isNews tone="green" title={`${standing} ${mine.clubName}`} />;
    }
    return <InlineNotice icon="people" title={`You're invited to ${data?.clubName ?? 'a club'}`} text={text} />;
};

export default Invitation;
