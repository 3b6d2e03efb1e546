import { useState } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, typeScale, useColours } from '../src/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';

/** A text field. `secret` hides what is typed, `unit` follows it, and other props go to the TextInput. */
const Field = ({ label, icon, hint, error, fill, style, unit, secret, onChange, ...input }) => {
    const styles = useStyles();
    const colours = useColours();
    const [isFocused, setFocused] = useState(false);
    const [isRevealed, setRevealed] = useState(false);

    return (
        <FieldFrame {...{ label, icon, hint, error, fill, style, isFocused }}>
            <TextInput
                aria-label={label ?? input.placeholder}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                placeholderTextColor={colours.faint}
                keyboardAppearance={colours.scheme}
                style={[styles.input, input.multiline && styles.multiline]}
                {...(secret && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
                {...input}
            />
            {unit && (
                <AppText size="small" tone="faint" style={styles.unit}>
                    {unit}
                </AppText>
            )}
            {secret && (
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    label={isRevealed ? 'Hide what is typed' : 'Show what is typed'}
                    size={20}
                    tone="second"
                    onPress={() => setRevealed(!isRevealed)}
                    style={styles.reveal}
                />
            )}
        </FieldFrame>
    );
};

const useStyles = themedStyles((colours) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        padding: 0,
        fontSize: typeScale.body.fontSize,
        color: colours.ink,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: 76, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
    unit: { flexShrink: 0 },
    reveal: { marginRight: -10 },
}));

export default Field;
