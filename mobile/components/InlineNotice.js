import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { GAP, radius, tint, useColours } from '../src/theme';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const ICONS = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

/** A tinted message in the flow of a screen. One that `isNews` is read out when it appears. */
const InlineNotice = ({
    tone = 'blue',
    icon = ICONS[tone] ?? 'information-circle',
    title,
    text,
    note,
    isNews,
    onDismiss,
    action,
    children,
}) => {
    const colours = useColours();
    useAnnouncement(isNews && [title, text].filter(Boolean).join('. '));
    return (
        <Card
            edge={tone}
            role={isNews ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: tint(colours[tone], 0.09) }]}
        >
            <Row top gap={10}>
                <Icon name={icon} tone={tone} />
                <Column fill gap={2}>
                    {Boolean(title) && (
                        <AppText size="bold" tone={tone}>
                            {title}
                        </AppText>
                    )}
                    {Boolean(text) && <AppText size="small">{text}</AppText>}
                    {Boolean(note) && (
                        <AppText size="small" tone="second">
                            {note}
                        </AppText>
                    )}
                    {action && <Row style={styles.action}>{action}</Row>}
                </Column>
                {onDismiss && (
                    <IconButton
                        icon="close"
                        label="Dismiss"
                        size={20}
                        tone="second"
                        onPress={onDismiss}
                        style={styles.dismiss}
                    />
                )}
            </Row>
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    notice: { padding: GAP, paddingLeft: 14, gap: 10, borderWidth: 0, borderRadius: radius.button },
    action: { marginTop: -8, marginBottom: -12, marginLeft: -3 },
    dismiss: { margin: -12, marginLeft: -8 },
});

export default InlineNotice;
