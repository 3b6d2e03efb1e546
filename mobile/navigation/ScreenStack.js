import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from '../src/hooks/useReducedMotion';

const Stack = createStackNavigator();

/** A stack of `screens`, keyed by route name, that opens on the first. Each screen draws its own top bar. */
const ScreenStack = ({ screens }) => {
    const isStill = useReducedMotion();
    return (
        <Stack.Navigator
            screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(isStill && { animation: 'none' }) }}
        >
            {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
    );
};

export default ScreenStack;
