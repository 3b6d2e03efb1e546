import { useState } from 'react';
import { TextInput } from 'react-native';
import { MAX_MESSAGE_LENGTH, messageBody } from '../../../rules/chat';
import { withThousands } from '../../../rules/money';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useDraft } from '../../src/hooks/thread';
import { useIsConnected } from '../../src/hooks/useIsConnected';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { themedStyles, tint, TOUCH, typeScale, useColours } from '../../src/theme';

const COUNTED_FROM = MAX_MESSAGE_LENGTH - 200;
const LONGEST_NAME_IN_PLACEHOLDER = 16;

const Composer = ({ channel, onSend }) => {
    const styles = useStyles();
    const colours = useColours();
    const [draft, keepDraft] = useDraft(channel.id);
    const [isFocused, setFocused] = useState(false);
    const isOffline = useIsOffline();
    const isConnected = useIsConnected() && !isOffline;
    const fault = messageBody.safeParse(draft).error?.issues[0].message;
    const canSend = isConnected && !fault;

    const send = () => {
        onSend(draft.trimEnd());
        keepDraft('');
    };

    return (
        <>
            {!isConnected && (
                <AppText size="small" tone="amber" centred>
                    {isOffline ? "You're offline. Your draft is kept." : 'Connecting… Your draft is kept.'}
                </AppText>
            )}
            {draft.trim() !== '' && (Boolean(fault) || draft.length > COUNTED_FROM) && (
                <AppText size="small" tone={fault ? 'red' : 'faint'} centred>
                    {withThousands([...draft].length)} of {withThousands(MAX_MESSAGE_LENGTH)}. {fault}
                </AppText>
            )}
            <Row style={styles.composer}>
                <TextInput
                    multiline
                    aria-label="Message"
                    placeholder={
                        channel.name.length > LONGEST_NAME_IN_PLACEHOLDER ? 'Message' : `Message ${channel.name}`
                    }
                    placeholderTextColor={colours.faint}
                    keyboardAppearance={colours.scheme}
                    value={draft}
                    onChangeText={keepDraft}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={[styles.input, isFocused && styles.focused]}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    size={22}
                    tone={canSend ? 'onColour' : 'second'}
                    disabled={!canSend}
                    onPress={send}
                    style={[styles.send, canSend && styles.ready]}
                />
            </Row>
        </>
    );
};

const useStyles = themedStyles((colours) => ({
    composer: { alignItems: 'flex-end' },
    input: {
        flex: 1,
        minHeight: TOUCH,
        maxHeight: 128,
        paddingHorizontal: 16,
        paddingTop: 11,
        paddingBottom: 11,
        borderWidth: 1,
        borderColor: colours.outline,
        borderRadius: TOUCH / 2,
        fontSize: typeScale.body.fontSize,
        color: colours.ink,
        outlineStyle: 'solid',
        outlineWidth: 0,
        // A phone grows the field with its text by itself. A browser has to be asked.
        fieldSizing: 'content',
    },
    focused: { borderColor: colours.blue },
    send: { borderRadius: TOUCH / 2, backgroundColor: tint(colours.second) },
    ready: { backgroundColor: colours.violet },
}));

export default Composer;
