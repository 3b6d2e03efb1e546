import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { planRepeat } from '../../../rules/repeats';
import { sessionAsTyped, sessionForm } from '../../../rules/sessionForm';
import { isForSquad } from '../../../rules/sessions';
import { counted } from '../../../rules/words';
import DiscardGuard from '../../components/DiscardGuard';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope, useMembership } from '../../src/context/MembershipContext';
import { useScheduleSession, useSquads } from '../../src/hooks/sessions';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import { likelySpan } from '../../src/utils/likelySpan';
import { openInTab } from '../../src/utils/openInTab';
import RepeatCard from './RepeatCard';
import SessionFields from './SessionFields';

const PlanSession = ({ day }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const { id: coachId, name: coachName } = useMembership();
    const { squad, chooseSquad } = useSquads();
    const schedule = useScheduleSession();
    const [initialValues] = useState(() =>
        sessionAsTyped(time, { type: 'water', ...likelySpan(time, day), squad, coachId, coachName }),
    );

    const form = useSchemaForm({
        schema: sessionForm(time),
        initialValues,
        onSubmit: async (session) => {
            const { items } = await schedule.mutateAsync(session);
            if (!isForSquad(items[0], squad)) chooseSquad(null);
            showToast(`${counted(items.length, 'session')} added.`);
            openInTab(navigation, 'Calendar', 'Calendar', { day: time.day(session.start) });
        },
    });
    const { values } = form;
    const count = (values.repeatUntil && planRepeat(values.day, values.repeatUntil).days?.length) || 1;

    return (
        <Screen
            isForm
            title="New session"
            footer={<SubmitButton form={form} title={count > 1 ? `Create ${count} sessions` : 'Create session'} />}
        >
            <SessionFields form={form} />
            <RepeatCard form={form} />
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default PlanSession;
