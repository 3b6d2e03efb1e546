import { counted } from '../../../rules/words';
import InlineNotice from '../../components/InlineNotice';

const OverCapacity = ({ capacity, signedUpCount }) =>
    capacity > 0 &&
    capacity < signedUpCount && (
        <InlineNotice
            isNews
            tone="amber"
            title={`${signedUpCount} are signed up, for ${counted(capacity, 'place')}`}
            text="Nobody loses their place, and nobody else can sign up until there is room."
        />
    );

export default OverCapacity;
