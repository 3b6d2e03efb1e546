import { useNavigation } from '@react-navigation/native';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StandingRow from './StandingRow';

const PODIUM = 5;

/** The top of the leaderboard, and the member's own place wherever it is. */
const Leaders = ({ challenge: { leaderboard, myStanding, rowerCount } }) => {
    const navigation = useNavigation();
    const leaders = leaderboard.slice(0, PODIUM);
    const isBelow = myStanding && !leaders.some(({ memberId }) => memberId === myStanding.memberId);
    const seeAll = { title: `All ${rowerCount}`, onPress: () => navigation.navigate('Leaderboard') };

    return (
        <>
            <Heading title="Leaderboard" action={rowerCount > PODIUM && seeAll} />
            <RowGroup>
                {leaders.map((standing) => (
                    <StandingRow key={standing.memberId} standing={standing} />
                ))}
                {isBelow && <StandingRow standing={myStanding} />}
                {rowerCount === 0 && (
                    <ListRow
                        icon="podium-outline"
                        title="No metres yet"
                        detail="Log a result to take the first strokes"
                    />
                )}
            </RowGroup>
        </>
    );
};

export default Leaders;
