import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from './routes';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const ClubTabs = () => (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ title, icon, screens }) => (
            <Tabs.Screen key={title} name={`${title}Tab`} options={{ title, icon }}>
                {() => <ScreenStack screens={screens} />}
            </Tabs.Screen>
        ))}
    </Tabs.Navigator>
);

export default ClubTabs;
