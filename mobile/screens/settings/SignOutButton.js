import { useState } from 'react';
import { counted } from '../../../rules/words';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useSignOut } from '../../src/hooks/account';
import { useOutboxEntries } from '../../src/hooks/useOutbox';
import { isWaiting } from '../../src/services/outbox/openOutbox';

const SignOutButton = () => {
    const signOut = useSignOut();
    const waiting = useOutboxEntries(isWaiting);
    const [isAsking, setAsking] = useState(false);

    return (
        <>
            <Button
                kind="plain"
                icon="log-out-outline"
                title="Sign out"
                onPress={waiting.length > 0 ? () => setAsking(true) : signOut}
            />
            {isAsking && (
                <ConfirmSheet
                    title={`${counted(waiting.length, 'thing has', 'things have')} not reached the club`}
                    text="If you sign out now, nothing is sent until you next sign in on this phone."
                    confirm="Sign out anyway"
                    keep="Stay signed in"
                    onConfirm={signOut}
                    onClose={() => setAsking(false)}
                >
                    {waiting.map((entry) => (
                        <ListRow key={entry.key} bare icon="time-outline" tone="amber" title={entry.label} />
                    ))}
                </ConfirmSheet>
            )}
        </>
    );
};

export default SignOutButton;
