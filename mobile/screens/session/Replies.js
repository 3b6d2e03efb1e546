import { useState } from 'react';
import { byName } from '../../../rules/words';
import Avatar from '../../components/Avatar';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StatStrip from '../../components/StatStrip';
import { useUnanswered } from '../../src/hooks/sessions';
import PeopleSheet from './PeopleSheet';

const MOST_REASONS_SHOWN = 4;
const GROUPS = [
    { state: 'signed_up', label: 'Coming', tone: 'green' },
    { state: 'unavailable', label: "Can't come", tone: 'amber' },
    { state: 'withdrawn', label: 'Withdrew' },
    { state: null, label: 'No answer' },
];

const UnansweredSheet = (props) => <PeopleSheet {...props} query={useUnanswered(props.session.id)} />;

/** Everyone's answers, for those who manage sessions. */
const Replies = ({ session }) => {
    const [open, setOpen] = useState(null);
    const who = (state) => session.attendance.filter((answer) => answer.state === state);
    const away = who('unavailable').slice(-MOST_REASONS_SHOWN);
    const sheet = open && { title: open.label, session, onClose: () => setOpen(null) };

    return (
        <>
            <Heading title="Replies" />
            <StatStrip
                stats={GROUPS.map((group) => ({
                    ...group,
                    value: group.state ? who(group.state).length : session.unansweredCount,
                    onPress: () => setOpen(group),
                }))}
            />
            {away.length > 0 && (
                <RowGroup>
                    {away.map(({ memberId, name, reason }) => (
                        <ListRow
                            key={memberId}
                            leading={<Avatar name={name} size={36} />}
                            title={`${name} can't make it`}
                            detail={reason ?? 'No reason given'}
                        />
                    ))}
                </RowGroup>
            )}
            {open &&
                (open.state ? (
                    <PeopleSheet {...sheet} query={{ data: who(open.state).sort(byName) }} />
                ) : (
                    <UnansweredSheet {...sheet} />
                ))}
        </>
    );
};

export default Replies;
