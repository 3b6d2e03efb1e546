import { useState } from 'react';
import { useClubScope } from '../src/context/MembershipContext';
import { useMembers } from '../src/hooks/club';
import { rolesInWords } from '../src/utils/roleWords';
import Avatar from './Avatar';
import EmptyState from './EmptyState';
import QueryList from './QueryList';
import SearchField from './SearchField';

/** The club's members under a search field. `renderMember` gets each with the props of its usual list row. */
const MemberList = ({ header, matches = () => true, renderMember }) => {
    const { memberId } = useClubScope();
    const [search, setSearch] = useState('');
    const members = useMembers({ search });

    const rowOf = ({ id, name, roles }) => ({
        leading: <Avatar name={name} isMe={id === memberId} size={36} />,
        title: name,
        detail: rolesInWords(roles),
    });

    return (
        <QueryList
            joined
            query={members}
            items={members.data?.filter(matches)}
            header={
                <>
                    <SearchField placeholder="Search members" onSearch={setSearch} />
                    {header}
                </>
            }
            renderItem={(member) => renderMember(member, rowOf(member))}
            empty={
                <EmptyState
                    icon="people-outline"
                    title="Nobody found"
                    text={
                        search
                            ? 'Try another spelling, or part of the name.'
                            : 'Members appear here once they are approved.'
                    }
                />
            }
        />
    );
};

export default MemberList;
