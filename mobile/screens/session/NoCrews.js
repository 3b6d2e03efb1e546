import { StyleSheet } from 'react-native';
import { firstName } from '../../../rules/words';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Shell from '../../components/Shell';
import { useMay } from '../../src/context/MembershipContext';

const NoCrews = ({ session }) => (
    <RowGroup>
        <ListRow
            leading={<Shell boatClass="4-" tone="faint" style={styles.shell} />}
            title="No crews yet"
            detail={
                useMay('crews.manage')
                    ? 'Seat them with Build crews'
                    : `${firstName(session.coachName)} will set the line-up`
            }
        />
    </RowGroup>
);

const styles = StyleSheet.create({
    shell: { width: 108 },
});

export default NoCrews;
