import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { GUTTER, themedStyles, tint } from '../../src/theme';

const SafeguardingBanner = ({ channel }) => {
    const styles = useStyles();
    if (!channel.overseen) return null;
    return (
        <Column centred accessible role="status" aria-live="polite" style={styles.banner}>
            <Row gap={6}>
                <Icon name="shield-checkmark" size={18} tone="blue" />
                <AppText size="label" tone="blue">
                    Visible to club safeguarding officers
                </AppText>
            </Row>
            {!channel.hasJunior && (
                <AppText size="small" tone="second" centred>
                    Only what was sent while a junior was here
                </AppText>
            )}
        </Column>
    );
};

const useStyles = themedStyles((colours) => ({
    banner: { paddingHorizontal: GUTTER, paddingVertical: 12, backgroundColor: tint(colours.blue, 0.1) },
}));

export default SafeguardingBanner;
