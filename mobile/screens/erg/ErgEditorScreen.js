import { useMemo } from 'react';
import { scoreOf, workoutOf } from '../../../rules/erg';
import { typedErgResultIn } from '../../../rules/ergResults';
import DateField from '../../components/DateField';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useChangeErgResult, useErgBests, useLogErgResult } from '../../src/hooks/erg';
import { useLogbook } from '../../src/hooks/logbook';
import { usePreference } from '../../src/hooks/usePreference';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import { blankErgForm, ergFormOf } from '../../src/utils/ergForm';
import { gainInWords, scoreInWords } from '../../src/utils/ergWords';
import EffortField from './EffortField';
import IntervalFields from './IntervalFields';
import LogbookSwitch from './LogbookSwitch';
import Monitor from './Monitor';
import TargetChips from './TargetChips';

const KINDS = [
    { value: 'piece', label: 'Piece' },
    { value: 'intervals', label: 'Intervals' },
    { value: 'test', label: 'Test' },
];

const praiseFor = (typed, bests = [], editedId) => {
    const best = bests.find(({ workout, id }) => workout === workoutOf(typed) && id !== editedId);
    if (!best || scoreOf(typed) >= best.score || typed.date < best.trend[0].date) return undefined;
    return { title: 'New PB.', text: `${gainInWords(scoreOf(typed), best.score)} than ${scoreInWords(best.score)}` };
};

/** A new result. With the param `result` it edits a saved one, and with `refused` it corrects an outbox entry. */
const ErgEditorScreen = ({ navigation, route }) => {
    const { result, refused } = route.params ?? {};
    const { memberId, time } = useClubScope();
    const bests = useErgBests();
    const logResult = useLogErgResult();
    const change = useChangeErgResult();
    const hasLogbook = Boolean(useLogbook().data?.link);
    const [sentLastTime, rememberSending] = usePreference(`logbook/${memberId}`, false);
    const schema = useMemo(() => typedErgResultIn(time), [time]);

    const form = useSchemaForm({
        schema,
        initialValues:
            result || refused
                ? ergFormOf(result ?? refused.body)
                : blankErgForm(time.day(), hasLogbook && sentLastTime),
        onSubmit: async (values) => {
            if (result) {
                await change.mutateAsync({ id: result.id, ...values });
                showToast('Changes saved.');
            } else {
                await logResult(values, refused);
                rememberSending(values.sendToLogbook);
            }
            navigation.goBack();
        },
    });
    const { data: typed } = schema.safeParse({ ...form.values, strokeRate: '', notes: '' });

    return (
        <Screen
            isForm
            title={result ? 'Edit result' : 'New result'}
            footer={<SubmitButton form={form} title="Save result" />}
        >
            <Segment label="Kind of result" options={KINDS} {...bindField(form, 'kind')} />
            <TargetChips form={form} />
            {form.values.kind === 'intervals' ? (
                <IntervalFields form={form} />
            ) : (
                <Row top>
                    <EffortField fill label="Distance" unit="m" {...bindField(form, 'distanceM')} />
                    <EffortField
                        fill
                        isTime
                        label="Time"
                        placeholder="m:ss.t"
                        autoFocus={!route.params}
                        {...bindField(form, 'timeTenths')}
                    />
                </Row>
            )}
            <Monitor result={typed} praise={typed && praiseFor(typed, bests.data, result?.id)} />
            <Row top>
                <Field
                    fill
                    label="Stroke rate"
                    unit="spm"
                    inputMode="numeric"
                    maxLength={2}
                    {...bindField(form, 'strokeRate')}
                />
                <DateField fill label="Date" latest={time.day(time.at().add(1, 'day'))} {...bindField(form, 'date')} />
            </Row>
            <Field multiline label="Notes" placeholder="How did it go?" {...bindField(form, 'notes')} />
            {!result?.logbookId && <LogbookSwitch {...bindField(form, 'sendToLogbook')} />}
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default ErgEditorScreen;
