import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TABS } from "./areas";
import Guarded from "./Guarded";
import TabBar from "./TabBar";

const { Navigator, Screen } = createBottomTabNavigator();

const Tabs = () => (
    <Navigator
        // Every switch is then a step in the browser's history and for Android's Back.
        backBehavior="history"
        tabBar={props => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
    >
        {TABS.map(tab => (
            <Screen key={tab.name} name={tab.name}>
                {props => <Guarded screen={tab} {...props} />}
            </Screen>
        ))}
    </Navigator>
);

export default Tabs;
