import { StyleSheet } from 'react-native';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { GAP, GUTTER } from '../../src/theme';
import { ROLE_NAMES } from '../../src/utils/roleWords';

const BY_SENIORITY = ['owner', 'captain', 'coach', 'treasurer', 'safeguarding', 'member'];

const RoleCounts = ({ roleCounts, juniorCount, onPress }) => (
    <>
        <ListRow
            icon="key-outline"
            title="Roles and permissions"
            detail="Choose what each role can do"
            onPress={onPress}
        />
        <Row wrap gap={6} style={styles.pills}>
            {BY_SENIORITY.filter((role) => roleCounts[role]).map((role) => (
                <Pill
                    key={role}
                    tone={role === 'member' ? 'second' : 'violet'}
                    label={`${ROLE_NAMES[role]} · ${roleCounts[role]}`}
                />
            ))}
            {juniorCount > 0 && <Pill label={`Junior · ${juniorCount}`} />}
        </Row>
    </>
);

const styles = StyleSheet.create({
    pills: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});

export default RoleCounts;
