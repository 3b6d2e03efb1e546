import { counted, firstName, listed } from '../../../rules/words';
import ListRow from '../../components/ListRow';

const MOST_NAMED = 9;

const WhoIsTold = ({ names }) => {
    const named = names.slice(0, MOST_NAMED).map(firstName);
    const others = names.length > MOST_NAMED ? [counted(names.length - MOST_NAMED, 'other')] : [];
    return (
        <ListRow
            bare
            icon="notifications-outline"
            tone="blue"
            title={
                names.length === 0 ? 'Nobody is signed up' : `${counted(names.length, 'member is', 'members are')} told`
            }
            detail={listed([...named, ...others])}
        />
    );
};

export default WhoIsTold;
