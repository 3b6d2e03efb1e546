import { View } from 'react-native';
import { radius, themedStyles, useColours } from '../src/theme';
import AppText from './AppText';

const CountBadge = ({ count, tone = 'blue', style }) => {
    const styles = useStyles();
    const colours = useColours();
    if (count === 0) return null;
    return (
        <View
            role="img"
            aria-label={`${count} unread`}
            style={[styles.badge, { backgroundColor: colours[tone] }, style]}
        >
            <AppText size="tiny" tone="onColour" maxFontSizeMultiplier={1.2}>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    badge: {
        minWidth: 21,
        minHeight: 21,
        paddingHorizontal: 4,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: colours.card,
    },
}));

export default CountBadge;
