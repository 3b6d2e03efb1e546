import { View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Tap from '../components/Tap';
import { themedStyles } from '../src/theme';

const TabBar = ({ state, descriptors, navigation, insets }) => {
    const styles = useStyles();
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 8, 14) }]}>
            {state.routes.map((route, index) => {
                const { title, icon } = descriptors[route.key].options;
                const isOpen = index === state.index;
                const tone = isOpen ? 'blue' : 'faint';
                const open = () => {
                    // A stack hears this and returns to its first screen when its tab is already open.
                    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                    if (!isOpen) navigation.navigate(route.name);
                };
                return (
                    <Tap
                        key={route.key}
                        role="tab"
                        label={title}
                        aria-selected={isOpen}
                        onPress={open}
                        style={styles.tab}
                    >
                        {isOpen && <View style={styles.marker} />}
                        <Icon name={icon} size={25} tone={tone} />
                        <AppText size="tiny" tone={tone} lines={1} maxFontSizeMultiplier={1.3}>
                            {title}
                        </AppText>
                    </Tap>
                );
            })}
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    bar: {
        flexDirection: 'row',
        paddingHorizontal: 6,
        backgroundColor: colours.card,
        borderTopWidth: 1,
        borderTopColor: colours.line,
    },
    tab: { flex: 1, minHeight: 55, alignItems: 'center', gap: 1, paddingTop: 4 },
    marker: {
        position: 'absolute',
        top: -1,
        width: 28,
        height: 3,
        borderBottomLeftRadius: 3,
        borderBottomRightRadius: 3,
        backgroundColor: colours.blue,
    },
}));

export default TabBar;
