import { useState } from 'react';
import { ageOn } from '../../../rules/permissions';
import AppText from '../../components/AppText';
import Heading from '../../components/Heading';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { copyText } from '../../src/services/clipboard';
import { showToast } from '../../src/services/toast';
import { rolesInWords } from '../../src/utils/roleWords';
import BirthDateSheet from './BirthDateSheet';
import MemberNameSheet from './MemberNameSheet';
import RolesSheet from './RolesSheet';

const FULL_DATE = 'D MMMM YYYY';

const MemberDetails = ({ member }) => {
    const { time } = useClubScope();
    const manages = useMay('members.manage');
    const isOwner = useMay('owner');
    const [sheet, setSheet] = useState(null);
    const { email, birthDate, joinedAt, roles, status } = member;

    const copyAddress = () => {
        copyText(email);
        showToast('Address copied.');
    };

    return (
        <>
            <Heading title="Details" />
            <RowGroup>
                {isOwner && status === 'active' && (
                    <ListRow
                        icon="key-outline"
                        title="Roles"
                        detail={rolesInWords(roles)}
                        onPress={() => setSheet('roles')}
                    />
                )}
                {manages && (
                    <ListRow icon="person-outline" title="Name" detail={member.name} onPress={() => setSheet('name')} />
                )}
                <ListRow
                    icon="gift-outline"
                    title="Date of birth"
                    detail={`${time.at(birthDate).format(FULL_DATE)} · aged ${ageOn(birthDate, time.day())}`}
                    onPress={manages ? () => setSheet('birthDate') : undefined}
                />
                {Boolean(email) && (
                    <ListRow
                        icon="mail-outline"
                        title="E-mail"
                        detail={email}
                        trailing={
                            <IconButton
                                icon="copy-outline"
                                tone="blue"
                                size={20}
                                label="Copy the address"
                                onPress={copyAddress}
                            />
                        }
                    />
                )}
                {status === 'active' && (
                    <ListRow icon="calendar-outline" title="Joined" detail={time.at(joinedAt).format(FULL_DATE)} />
                )}
            </RowGroup>
            {!manages && (
                <AppText size="small" tone="faint" centred>
                    Only you and those who manage members see these. Ask them to correct your name or date of birth.
                </AppText>
            )}
            {sheet === 'roles' && <RolesSheet member={member} onClose={() => setSheet(null)} />}
            {sheet === 'name' && <MemberNameSheet member={member} onClose={() => setSheet(null)} />}
            {sheet === 'birthDate' && <BirthDateSheet member={member} onClose={() => setSheet(null)} />}
        </>
    );
};

export default MemberDetails;
