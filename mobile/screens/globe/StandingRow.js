import { metres } from '../../../rules/ergTyping';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { themedStyles, tint } from '../../src/theme';

const StandingRow = ({ standing: { memberId, name, rank, distanceM } }) => {
    const styles = useStyles();
    const isMe = memberId === useClubScope().memberId;
    return (
        <ListRow
            accessible
            leading={
                <Row>
                    <AppText size="bold" tone={isMe ? 'violet' : 'faint'} style={styles.rank}>
                        {rank}
                    </AppText>
                    <Avatar name={name} isMe={isMe} />
                </Row>
            }
            title={isMe ? 'You' : name}
            titleTone={isMe ? 'violet' : 'ink'}
            trailing={<AppText size="bold">{metres(distanceM)}</AppText>}
            style={[styles.row, isMe && styles.mine]}
        />
    );
};

const useStyles = themedStyles((colours) => ({
    row: { minHeight: 48, paddingVertical: 8 },
    rank: { minWidth: 20 },
    mine: { backgroundColor: tint(colours.violet, 0.08) },
}));

export default StandingRow;
