import { StyleSheet, View } from 'react-native';
import { radius, tint, useColours } from '../src/theme';
import AppText from './AppText';

const TONES = ['green', 'blue', 'second', 'amber'];
const LETTER_SIZES = [
    [44, 'tiny'],
    [60, 'subheading'],
    [Infinity, 'title'],
];

const monogram = (name) => {
    const [first, ...rest] = name.trim().split(/\s+/);
    return [first, ...rest.slice(-1)]
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();
};

const toneOf = (name) => TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];

/** Silent to a screen reader, unless it has a `label`, which then names the button that holds it. */
const Avatar = ({ name, isMe, label, size = 32 }) => {
    const colours = useColours();
    const backgroundColor = isMe ? colours.violet : tint(colours[toneOf(name)]);
    return (
        <View
            {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
            style={[styles.avatar, { width: size, height: size, backgroundColor }]}
        >
            <AppText
                size={LETTER_SIZES.find(([upTo]) => size <= upTo)[1]}
                tone={isMe ? 'onColour' : toneOf(name)}
                allowFontScaling={false}
                style={styles.letters}
            >
                {monogram(name)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    letters: { fontWeight: '700' },
});

export default Avatar;
