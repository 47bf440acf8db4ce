import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HomeScreen from '../screens/Home/HomeScreen';
import SetsScreen from '../screens/Sets/SetsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

export default function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Sets" component={SetsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
