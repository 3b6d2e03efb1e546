import { SESSION_TYPES } from '../../../rules/sessions';
import Field from '../../components/Field';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import Segment from '../../components/Segment';
import SpanFields from '../../components/SpanFields';
import { bindField } from '../../src/hooks/useSchemaForm';
import { useShare } from '../../src/hooks/useShare';
import { SESSION_LOOKS } from '../../src/utils/sessionWords';
import CoachField from './CoachField';
import OverCapacity from './OverCapacity';
import SquadField from './SquadField';

const TYPES = SESSION_TYPES.map((value) => ({ value, label: SESSION_LOOKS[value].label }));

const SessionFields = ({ form, signedUpCount = 0 }) => {
    const share = useShare();
    return (
        <>
            <Field label="Title" placeholder="Saturday outing" {...bindField(form, 'title')} />
            <Labelled label="Type">
                <Segment label="Type" options={TYPES} {...bindField(form, 'type')} />
            </Labelled>
            <SpanFields form={form} />
            <Row top wrap>
                <SquadField {...bindField(form, 'squad')} style={share(124)} />
                <Field
                    label="Capacity"
                    placeholder="Any"
                    inputMode="numeric"
                    {...bindField(form, 'capacity')}
                    style={share(62)}
                />
                <Field
                    label="Fee"
                    placeholder="Free"
                    inputMode="decimal"
                    {...bindField(form, 'feePence')}
                    style={share(86)}
                />
            </Row>
            <OverCapacity capacity={Number(form.values.capacity)} signedUpCount={signedUpCount} />
            <Row top wrap>
                <Field
                    label="Place"
                    icon="location-outline"
                    placeholder="Boathouse"
                    {...bindField(form, 'place')}
                    style={share(160)}
                />
                <CoachField form={form} style={share(160)} />
            </Row>
        </>
    );
};

export default SessionFields;
