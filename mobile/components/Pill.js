import { StyleSheet } from 'react-native';
import { radius, tint, useColours } from '../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const Pill = ({ label, icon, tone = 'second', onHero }) => {
    const colours = useColours();
    const ink = onHero ? 'violet' : tone;
    return (
        <Row gap={4} style={[styles.pill, { backgroundColor: onHero ? colours.onColour : tint(colours[tone]) }]}>
            {icon && <Icon name={icon} size={13} tone={ink} />}
            <AppText size="tiny" tone={ink} style={styles.label}>
                {label}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    pill: { minHeight: 24, maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 2, borderRadius: radius.card },
    label: { fontWeight: '700' },
});

export default Pill;
