import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ageOn } from '../../../rules/permissions';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { useMembers } from '../../src/hooks/club';
import ApplicantDecision from './ApplicantDecision';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';

const AT_FIRST = 5;
const MORE = 50;

const Applicant = ({ applicant }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const isNarrow = useIsNarrow();
    const { id, name, birthDate, isJunior } = applicant;
    const age = ageOn(birthDate, time.day());
    return (
        <ApplicantDecision applicant={applicant}>
            <Tap onPress={() => navigation.navigate('Member', { memberId: id })}>
                <ListRow
                    bare
                    leading={!isNarrow && <Avatar name={name} size={36} />}
                    title={name}
                    detail={isJunior ? `Junior, aged ${age}` : `Aged ${age}`}
                />
            </Tap>
        </ApplicantDecision>
    );
};

const Applicants = ({ count }) => {
    const query = useMembers({ status: 'pending' });
    const [shown, setShown] = useState(AT_FIRST);
    const showMore = () => {
        setShown(shown + MORE);
        return query.hasNextPage && query.fetchNextPage();
    };

    return (
        <>
            <Heading title={`Waiting for approval · ${count}`} />
            <Loaded query={query} skeleton={[66 * Math.min(count, AT_FIRST)]}>
                {(applicants) => (
                    <RowGroup edge="amber">
                        {applicants.slice(0, shown).map((applicant) => (
                            <Applicant key={applicant.id} applicant={applicant} />
                        ))}
                        {count > shown && <Button kind="link" title="Show more" onPress={showMore} />}
                    </RowGroup>
                )}
            </Loaded>
        </>
    );
};

export default Applicants;
