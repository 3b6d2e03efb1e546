import { counted } from '../../../rules/words';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Segment from '../../components/Segment';

const SCOPES = [
    { value: 'one', label: 'This one' },
    { value: 'later', label: 'This and later' },
];

/** Offers a useScope `scope` where the session repeats, and calls `children` with what the choice reaches. */
const ScopeChoice = ({ session, scope: { reach, ...choice }, children }) => (
    <>
        {Boolean(session.seriesId) && <Segment label="Which sessions" options={SCOPES} {...choice} />}
        <Loaded query={reach} skeleton={[40, 40]}>
            {(reached) => (
                <>
                    {choice.value === 'later' && (
                        <ListRow
                            bare
                            icon="repeat"
                            title={`${counted(reached.sessionCount, 'session')} from this one on`}
                            detail="Any that are cancelled or over are left alone"
                        />
                    )}
                    {children(reached)}
                </>
            )}
        </Loaded>
    </>
);

export default ScopeChoice;
