import { StyleSheet } from 'react-native';
import { pickedSpan } from '../../rules/spans';
import { useClubScope } from '../src/context/MembershipContext';
import { bindField } from '../src/hooks/useSchemaForm';
import { useShare } from '../src/hooks/useShare';
import { zoneNote } from '../src/utils/sessionWords';
import AppText from './AppText';
import Button from './Button';
import DateField from './DateField';
import Row from './Row';

/** A stretch of the club's time, as a form's `day`, `start`, `endDay` and `end`. */
const SpanFields = ({ form }) => {
    const { time } = useClubScope();
    const share = useShare();
    const { day, endDay } = form.values;
    const { start, end } = pickedSpan(time, form.values);
    const minutes = time.at(end).diff(start, 'minutes');
    const zone = zoneNote(start, time);

    const moveDay = (picked) => {
        const days = time.at(endDay).diff(time.at(day), 'days');
        form.setValues({ ...form.values, day: picked, endDay: time.day(time.at(picked).add(days, 'days')) });
    };
    // The end follows the start, so that the length stays.
    const moveStart = (picked) => {
        const ends = time.at(`${day} ${picked}`).add(minutes, 'minutes');
        const following = minutes > 0 && { endDay: time.day(ends), end: time.clock(ends) };
        form.setValues({ ...form.values, start: picked, ...following });
    };

    return (
        <>
            <Row top wrap>
                <DateField label="Date" value={day} onChange={moveDay} style={share(132)} />
                <Row top style={share(140)}>
                    <DateField fill label="Start" mode="time" {...bindField(form, 'start')} onChange={moveStart} />
                    <DateField fill label="End" mode="time" {...bindField(form, 'end')} />
                </Row>
            </Row>
            {endDay !== day && <DateField label="Last day" earliest={day} {...bindField(form, 'endDay')} />}
            <Row spread style={styles.aside}>
                <AppText size="small" tone="faint">
                    {zone && `Club time,${zone}`}
                </AppText>
                <Button
                    kind="link"
                    compact
                    title={endDay === day ? 'End on a later day' : 'End on the same day'}
                    onPress={() =>
                        void form.setFieldValue('endDay', endDay === day ? time.day(time.at(day).add(1, 'day')) : day)
                    }
                />
            </Row>
        </>
    );
};

const styles = StyleSheet.create({
    aside: { marginTop: -12, marginBottom: -16, paddingLeft: 2, zIndex: 1 },
});

export default SpanFields;
