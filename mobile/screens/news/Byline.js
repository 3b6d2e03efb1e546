import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';

const Byline = ({ post: { authorId, authorName, createdAt, editedAt } }) => {
    const { memberId, time } = useClubScope();
    return (
        <Row gap={10}>
            <Avatar name={authorName} isMe={authorId === memberId} />
            <Column fill>
                <AppText size="label">{authorName}</AppText>
                <AppText size="tiny" tone="faint">
                    {time.recently(createdAt) + (editedAt ? ' · Edited' : '')}
                </AppText>
            </Column>
        </Row>
    );
};

export default Byline;
