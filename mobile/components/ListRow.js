import { StyleSheet, View } from 'react-native';
import { useShare } from '../src/hooks/useShare';
import { GAP, GUTTER } from '../src/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Tap from './Tap';

// A part that would squeeze the words goes beneath them.
const Beside = ({ trailing, children }) => (
    <Row fill wrap gap={GAP} rowGap={4}>
        <Column style={useShare()(92)}>{children}</Column>
        {trailing}
    </Row>
);

/** A title and its detail, after an `icon` or any `leading` part. `bare` drops the padding, for use outside a card. */
const ListRow = ({ icon, tone, leading, title, titleTone, detail, detailLines, trailing, bare, style, ...props }) => {
    const Surface = props.onPress ? Tap : View;
    const words = (
        <>
            <AppText size="strong" tone={titleTone}>
                {title}
            </AppText>
            {Boolean(detail) && (
                <AppText size="small" tone="second" lines={detailLines}>
                    {detail}
                </AppText>
            )}
        </>
    );
    return (
        <Surface style={[styles.row, !bare && styles.padded, style]} {...props}>
            {icon ? <IconTile icon={icon} tone={tone} /> : leading}
            {trailing ? <Beside trailing={trailing}>{words}</Beside> : <Column fill>{words}</Column>}
            {props.onPress && <Icon name="chevron-forward" size={18} tone="faint" />}
        </Surface>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    padded: { minHeight: 58, paddingHorizontal: GUTTER, paddingVertical: 10 },
});

export default ListRow;
