import { useClubScope } from '../src/context/MembershipContext';
import { useIsOffline } from '../src/hooks/useIsOffline';
import { GUTTER, themedStyles, tint } from '../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const OfflineStrip = ({ refreshedAt }) => {
    const styles = useStyles();
    const time = useClubScope()?.time;
    if (!useIsOffline()) return null;
    const saved =
        refreshedAt > 0 && time?.recently(refreshedAt).replace(/^(Today|Yesterday)/, (day) => day.toLowerCase());
    return (
        <Row role="status" aria-live="polite" style={styles.strip}>
            <Icon name="cloud-offline-outline" size={18} tone="amber" />
            <AppText size="small" tone="amber">
                <AppText size="label" tone="amber">
                    You're offline.
                </AppText>
                {saved && ` Last refreshed ${saved}.`}
            </AppText>
        </Row>
    );
};

const useStyles = themedStyles((colours) => ({
    strip: {
        justifyContent: 'center',
        paddingHorizontal: GUTTER,
        paddingVertical: 9,
        backgroundColor: tint(colours.amber),
    },
}));

export default OfflineStrip;
