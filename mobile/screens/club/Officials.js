import Heading from '../../components/Heading';
import RowGroup from '../../components/RowGroup';
import { useMembers } from '../../src/hooks/club';
import MemberRow from './MemberRow';

const Officials = () => {
    const officials = useMembers({ role: 'any' }).data;
    if (!officials) return null;
    return (
        <>
            <Heading title="Who to ask" />
            <RowGroup>
                {officials.map((member) => (
                    <MemberRow key={member.id} member={member} />
                ))}
            </RowGroup>
        </>
    );
};

export default Officials;
