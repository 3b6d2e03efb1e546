import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { whyKeptIn } from '../../../rules/boats';
import { refusalToBook } from '../../../rules/bookings';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useMay, useMembership } from '../../src/context/MembershipContext';
import BookSheet from './BookSheet';

const LONGEST_NAME_ON_A_BUTTON = 10;

const BoatActions = ({ boat, day, onBooked }) => {
    const navigation = useNavigation();
    const membership = useMembership();
    const books = useMay('boats.book');
    const [isBooking, setBooking] = useState(false);
    const hindrance = whyKeptIn(boat) ?? refusalToBook(boat, membership)?.message;

    return (
        <>
            {books && Boolean(hindrance) && (
                <AppText size="small" tone="second" centred>
                    {hindrance}
                </AppText>
            )}
            <Row wrap>
                {books && !hindrance && (
                    <Button
                        title={boat.name.length > LONGEST_NAME_ON_A_BUTTON ? 'Book' : `Book ${boat.name}`}
                        onPress={() => setBooking(true)}
                        style={styles.button}
                    />
                )}
                <Button
                    kind="plain"
                    icon="camera-outline"
                    title="Report damage"
                    onPress={() => navigation.navigate('ReportDamage', { boatId: boat.id })}
                    style={styles.button}
                />
            </Row>
            {isBooking && <BookSheet {...{ boat, day, onBooked }} onClose={() => setBooking(false)} />}
        </>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});

export default BoatActions;
