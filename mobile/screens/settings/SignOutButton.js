import { useState } from 'react';
import { counted } from '../../../rules/words';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useSignOut } from '../../src/hooks/account';
import { useUnsentWords } from '../../src/hooks/thread';
import { useOutboxEntries } from '../../src/hooks/useOutbox';
import { isWaiting } from '../../src/services/outbox/openOutbox';

const SignOutButton = () => {
    const signOut = useSignOut();
    const waiting = useOutboxEntries(isWaiting);
    const unsent = useUnsentWords();
    const count = waiting.length + unsent.length;
    const [isAsking, setAsking] = useState(false);

    return (
        <>
            <Button
                kind="plain"
                icon="log-out-outline"
                title="Sign out"
                onPress={count > 0 ? () => setAsking(true) : signOut}
            />
            {isAsking && (
                <ConfirmSheet
                    title={`${counted(count, 'thing has', 'things have')} not reached the club`}
                    confirm="Sign out anyway"
                    keep="Stay signed in"
                    onConfirm={signOut}
                    onClose={() => setAsking(false)}
                >
                    {waiting.map((entry) => (
                        <ListRow
                            key={entry.key}
                            bare
                            icon="time-outline"
                            tone="amber"
                            title={entry.label}
                            detail="Not sent until you next sign in on this phone"
                        />
                    ))}
                    {unsent.map((words, index) => (
                        <ListRow
                            key={index}
                            bare
                            icon="chatbubble-outline"
                            tone="red"
                            title="This message will be lost"
                            detail={`“${words}”`}
                            detailLines={2}
                        />
                    ))}
                </ConfirmSheet>
            )}
        </>
    );
};

export default SignOutButton;
