import { answerRequest } from '../../../rules/answering';
import { firstName } from '../../../rules/words';
import Avatar from '../../components/Avatar';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useAnswering } from '../../src/hooks/answering';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { sessionLabel } from '../../src/utils/sessionWords';
import LeavingEffects from './LeavingEffects';

const QUICK_REASONS = ['Away', 'Work', 'Unwell', 'Injured', 'Family', 'Studying', 'No transport'];
const schema = answerRequest.pick({ reason: true });

const UnavailableSheet = ({ session, onClose }) => {
    const { time } = useClubScope();
    const { answer } = useAnswering(session);
    const form = useSchemaForm({
        schema,
        initialValues: { reason: session.myAnswer.reason ?? '' },
        onSubmit: async ({ reason }) => (await answer({ state: 'unavailable', reason })) && onClose(),
    });
    const reason = bindField(form, 'reason');
    const quick = QUICK_REASONS.find((each) => reason.value.startsWith(each));
    const ownWords = quick ? reason.value.slice(quick.length) : reason.value && `: ${reason.value}`;

    return (
        <Sheet
            title="Can't make it?"
            subtitle={sessionLabel(session, time)}
            hasTyping={form.dirty && ownWords !== ''}
            footer={<SubmitButton form={form} title={`Tell ${firstName(session.coachName)} I can't make it`} />}
            onClose={onClose}
        >
            {session.myAnswer.state === 'signed_up' && <LeavingEffects session={session} />}
            <Chips
                wrap
                label="Quick reasons"
                options={QUICK_REASONS.map((label) => ({ label, value: label }))}
                value={quick}
                onChange={(chosen) => reason.onChange(chosen + ownWords)}
            />
            <Field multiline label="Reason (optional)" {...reason} />
            <ListRow
                bare
                leading={<Avatar name={session.coachName} size={36} />}
                title="Your coach will be told"
                detail="Only those who run sessions see your reason"
            />
        </Sheet>
    );
};

export default UnavailableSheet;
