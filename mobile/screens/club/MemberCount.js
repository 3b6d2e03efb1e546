import { FREE_PLAN_MEMBERS } from '../../../rules/clubs';
import { counted } from '../../../rules/words';
import AppText from '../../components/AppText';
import CapacityBar from '../../components/CapacityBar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

const MemberCount = ({ club: { plan, memberCount }, onPress }) => {
    const isFree = plan === 'free';
    const room = FREE_PLAN_MEMBERS - memberCount;
    const roomInWords =
        room > 0 ? `Room for ${room} more on the free plan` : 'The free plan is full: nobody else can be approved';
    return (
        <Card onPress={onPress}>
            <Column gap={8}>
                <Row spread>
                    <AppText size="subheading">
                        {isFree ? `${memberCount} of ${FREE_PLAN_MEMBERS} members` : counted(memberCount, 'member')}
                    </AppText>
                    <Icon name="chevron-forward" size={18} tone="faint" />
                </Row>
                {isFree && (
                    <CapacityBar
                        taken={memberCount}
                        capacity={FREE_PLAN_MEMBERS}
                        tone={room > 0 ? 'violet' : 'amber'}
                    />
                )}
                <AppText size="small" tone="second">
                    {isFree ? roomInWords : "The club's plan has no limit"}
                </AppText>
            </Column>
        </Card>
    );
};

export default MemberCount;
