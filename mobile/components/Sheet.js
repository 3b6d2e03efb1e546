import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../src/hooks/useReducedMotion';
import { GAP, GUTTER, radius, themedStyles, tint } from '../src/theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

const LONG_TITLE = 30;

/**
 * A sheet that is open while it is mounted. Its `footer` stays in view as the rest scrolls.
 * With `hasTyping` it asks before closing. Pass `scrolls={false}` for a child that is a list of its own.
 */
const Sheet = ({ title, subtitle, footer, hasTyping, scrolls = true, onClose, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const duration = useReducedMotion() ? 1 : 200;
    const [stage, setStage] = useState('open');
    const close = () => setStage(hasTyping ? 'asking' : 'closing');

    const question = (
        <>
            <AppText size="strong" centred role="alert">
                Discard what you typed?
            </AppText>
            <Row>
                <Button fill kind="plain" title="Keep editing" onPress={() => setStage('open')} />
                <Button fill kind="danger" title="Discard" onPress={() => setStage('closing')} />
            </Row>
        </>
    );

    return (
        <Modal
            aria-label={title}
            isVisible={stage !== 'closing'}
            onBackdropPress={close}
            onBackButtonPress={close}
            onModalHide={onClose}
            backdropOpacity={0.55}
            animationInTiming={duration}
            animationOutTiming={duration}
            backdropTransitionInTiming={duration}
            backdropTransitionOutTiming={duration}
            statusBarTranslucent
            style={styles.modal}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.room, { paddingTop: insets.top + GAP }]}>
                <View
                    onAccessibilityEscape={close}
                    style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
                >
                    <View style={styles.grip} />
                    <Row top style={styles.inset}>
                        <Column fill gap={2} style={styles.titles}>
                            <AppText size={title.length > LONG_TITLE ? 'subheading' : 'heading'} role="heading">
                                {title}
                            </AppText>
                            {Boolean(subtitle) && (
                                <AppText size="small" tone="second">
                                    {subtitle}
                                </AppText>
                            )}
                        </Column>
                        <IconButton icon="close" label="Close" size={20} onPress={close} style={styles.close} />
                    </Row>
                    {scrolls ? (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={[styles.inset, styles.content]}
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    <Column gap={8} style={[styles.inset, styles.footer]}>
                        {stage === 'asking' ? question : footer}
                    </Column>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
};

const useStyles = themedStyles((colours) => ({
    modal: { margin: 0 },
    room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colours.card,
    },
    grip: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginTop: 8,
        marginBottom: 14,
        borderRadius: radius.round,
        backgroundColor: colours.outline,
    },
    inset: { paddingHorizontal: 20 },
    content: { paddingTop: GAP, paddingBottom: 8, gap: 14 },
    titles: { alignSelf: 'center' },
    footer: { paddingTop: 8 },
    close: { borderRadius: radius.round, backgroundColor: tint(colours.second) },
}));

export default Sheet;
