import { StyleSheet } from 'react-native';
import { SESSION_TYPES } from '../../../rules/sessions';
import Field from '../../components/Field';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import Segment from '../../components/Segment';
import SpanFields from '../../components/SpanFields';
import { bindField } from '../../src/hooks/useSchemaForm';
import { SESSION_LOOKS } from '../../src/utils/sessionWords';
import CoachField from './CoachField';
import OverCapacity from './OverCapacity';
import SquadField from './SquadField';

const TYPES = SESSION_TYPES.map((value) => ({ value, label: SESSION_LOOKS[value].label }));

const SessionFields = ({ form, signedUpCount = 0 }) => (
    <>
        <Field label="Title" placeholder="Saturday outing" {...bindField(form, 'title')} />
        <Labelled label="Type">
            <Segment label="Type" options={TYPES} {...bindField(form, 'type')} />
        </Labelled>
        <SpanFields form={form} />
        <Row top wrap>
            <SquadField {...bindField(form, 'squad')} style={styles.wide} />
            <Field
                label="Capacity"
                placeholder="Any"
                inputMode="numeric"
                {...bindField(form, 'capacity')}
                style={styles.narrow}
            />
            <Field
                label="Fee"
                placeholder="Free"
                inputMode="decimal"
                {...bindField(form, 'feePence')}
                style={styles.narrow}
            />
        </Row>
        <OverCapacity capacity={Number(form.values.capacity)} signedUpCount={signedUpCount} />
        <Row top wrap>
            <Field
                label="Place"
                icon="location-outline"
                placeholder="Boathouse"
                {...bindField(form, 'place')}
                style={styles.wide}
            />
            <CoachField form={form} style={styles.wide} />
        </Row>
    </>
);

const styles = StyleSheet.create({
    wide: { flexGrow: 4, flexBasis: 122 },
    narrow: { flexGrow: 1, flexBasis: 74 },
});

export default SessionFields;
