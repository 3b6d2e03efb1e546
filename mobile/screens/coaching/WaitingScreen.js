import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';

/** Stands in a form's place until `query` has brought all that the form needs. */
const WaitingScreen = ({ title, query }) => (
    <Screen isForm title={title}>
        <Loaded query={{ ...query, data: undefined }} skeleton={[60, 48, 300]} />
    </Screen>
);

export default WaitingScreen;
