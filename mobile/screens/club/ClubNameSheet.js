import { clubChanges } from '../../../rules/clubs';
import Field from '../../components/Field';
import ClubFormSheet from './ClubFormSheet';

const ClubNameSheet = ({ club, onClose }) => (
    <ClubFormSheet title="Rename the club" schema={clubChanges} initialValues={{ name: club.name }} onClose={onClose}>
        {(bind) => (
            <Field
                label="Club name"
                hint="A short name fits best at the top of Home."
                autoCapitalize="words"
                {...bind('name')}
            />
        )}
    </ClubFormSheet>
);

export default ClubNameSheet;
