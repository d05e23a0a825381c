import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import GrowthScreen from '../screens/GrowthScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import ReportsScreen from '../screens/ReportsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SoundsScreen from '../screens/SoundsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Tab.Screen name="Growth" getComponent={() => GrowthScreen} />
      <Tab.Screen name="Sounds" getComponent={() => SoundsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
