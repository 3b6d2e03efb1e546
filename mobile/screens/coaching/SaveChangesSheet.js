import { isWorthTelling } from '../../../rules/sessions';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useClubScope } from '../../src/context/MembershipContext';
import { sessionLabel } from '../../src/utils/sessionWords';
import OverCapacity from './OverCapacity';
import ScopeChoice from './ScopeChoice';
import WhoIsTold from './WhoIsTold';

const SaveChangesSheet = ({ session, scope, changes, onSave, onClose }) => (
    <Sheet
        title="Save these changes?"
        subtitle={sessionLabel(session, useClubScope().time)}
        footer={<Button title={scope.value === 'later' ? 'Save this and later' : 'Save this one'} onPress={onSave} />}
        onClose={onClose}
    >
        <ScopeChoice session={session} scope={scope}>
            {({ names, mostSignedUp }) => (
                <>
                    {isWorthTelling(changes) || names.length === 0 ? (
                        <WhoIsTold names={names} />
                    ) : (
                        <ListRow
                            bare
                            icon="people-outline"
                            tone="blue"
                            title="Answers and crews stay"
                            detail="Nobody is told, since the time and place are the same"
                        />
                    )}
                    {'feePence' in changes && names.length > 0 && (
                        <ListRow
                            bare
                            icon="wallet-outline"
                            tone="green"
                            title="The new fee is for new sign-ups"
                            detail="It does not change for those already signed up"
                        />
                    )}
                    <OverCapacity capacity={changes.capacity} signedUpCount={mostSignedUp} />
                </>
            )}
        </ScopeChoice>
    </Sheet>
);

export default SaveChangesSheet;
