import { whyKeptIn } from '../../../rules/boats';
import { counted } from '../../../rules/words';
import InlineNotice from '../../components/InlineNotice';

const MinorDamageNotice = ({ boat }) =>
    boat.openReportCount > 0 &&
    !whyKeptIn(boat) && (
        <InlineNotice
            tone="amber"
            icon="bandage"
            text={`${boat.name} has ${counted(boat.openReportCount, 'report')} of minor damage. Check it before you go afloat.`}
        />
    );

export default MinorDamageNotice;
