import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { placesLeft } from '../../../rules/answering';
import { byName, counted, firstName } from '../../../rules/words';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import CapacityBar from '../../components/CapacityBar';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { headcount, placesInWords } from '../../src/utils/sessionWords';
import PeopleSheet from './PeopleSheet';

const MOST_NAMED = 6;
const FACE = 30;

const Attendees = ({ session, isOver }) => {
    const { memberId } = useClubScope();
    const [isListing, setListing] = useState(false);
    const isMe = (person) => person.memberId === memberId;
    const coming = (session.attendance ?? [])
        .filter(({ state }) => state === 'signed_up')
        .sort((a, b) => isMe(b) - isMe(a) || byName(a, b));
    const isFull = placesLeft(session) === 0;
    const firstFew = coming.slice(0, 3).map((person) => (isMe(person) ? 'You' : firstName(person.name)));

    return (
        <Card>
            <Row spread>
                <AppText size="bold">{headcount(session)}</AppText>
                <AppText size={isFull ? 'label' : 'small'} tone={isFull ? 'amber' : 'second'}>
                    {!isOver && placesInWords(session)}
                </AppText>
            </Row>
            {session.capacity !== null && (
                <CapacityBar
                    taken={session.signedUpCount}
                    capacity={session.capacity}
                    tone={isFull ? 'amber' : 'violet'}
                />
            )}
            {coming.length > MOST_NAMED && (
                <Tap
                    accessibilityHint="Lists everyone who is signed up"
                    onPress={() => setListing(true)}
                    style={styles.crowd}
                >
                    <Row wrap gap={2} style={styles.faces}>
                        {coming.slice(0, 12).map((person) => (
                            <Avatar key={person.memberId} name={person.name} isMe={isMe(person)} size={FACE} />
                        ))}
                    </Row>
                    <Row spread>
                        <AppText size="small" tone="second">
                            {firstFew.join(', ')} and {counted(coming.length - firstFew.length, 'other')}
                        </AppText>
                        <Icon name="chevron-forward" size={18} tone="faint" />
                    </Row>
                </Tap>
            )}
            {coming.length > 0 && coming.length <= MOST_NAMED && (
                <Row wrap spread>
                    {coming.map((person) => (
                        <Row key={person.memberId} style={styles.named}>
                            <Avatar name={person.name} isMe={isMe(person)} />
                            <AppText size="label" lines={2}>
                                {isMe(person) ? 'You' : person.name}
                            </AppText>
                        </Row>
                    ))}
                </Row>
            )}
            {isListing && (
                <PeopleSheet
                    title="Signed up"
                    session={session}
                    query={{ data: coming }}
                    onClose={() => setListing(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    crowd: { gap: 10 },
    // Faces that do not fit wrap out of sight, so none is cut in half.
    faces: { height: FACE, overflow: 'hidden' },
    named: { width: '48%' },
});

export default Attendees;
