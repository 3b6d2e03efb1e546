import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCacheFollowsPermissions } from '../src/hooks/club';
import { useTappedPushOpened } from '../src/hooks/push';
import { TABS } from './routes';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

// Apart from the tabs, so that what it watches does not redraw them.
const Watcher = () => {
    useTappedPushOpened();
    useCacheFollowsPermissions();
    return null;
};

const ClubTabs = () => (
    <>
        <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            {TABS.map(({ title, icon, screens }) => (
                <Tabs.Screen key={title} name={`${title}Tab`} options={{ title, icon }}>
                    {() => <ScreenStack screens={screens} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
        <Watcher />
    </>
);

export default ClubTabs;
