import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStore } from '../hooks/useAppStore';
import CellHistoryScreen from '../screens/CellHistory/CellHistoryScreen';
import LaunchScreen from '../screens/Launch/LaunchScreen';
import { useCorruptionNotice } from '../screens/Launch/useCorruptionNotice';
import AddPastChargeScreen from '../screens/RecordCharge/AddPastChargeScreen';
import EditChargeScreen from '../screens/RecordCharge/EditChargeScreen';
import RecordChargeScreen from '../screens/RecordCharge/RecordChargeScreen';
import RecoveryScreen from '../screens/Recovery/RecoveryScreen';
import ChargeHistoryScreen from '../screens/SetDetail/ChargeHistoryScreen';
import SetDetailScreen from '../screens/SetDetail/SetDetailScreen';
import UsageHistoryScreen from '../screens/SetDetail/UsageHistoryScreen';
import SetEditorScreen from '../screens/SetEditor/SetEditorScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 swipes back from anywhere by default, which conflicts with dragging on a chart.
  fullScreenGestureEnabled: false,
};

export default function RootNavigator() {
  const isLoaded = useAppStore(state => state.appData !== null);
  const loadError = useAppStore(state => state.loadError);
  useCorruptionNotice();

  if (loadError) {
    return <RecoveryScreen loadError={loadError} />;
  }
  if (!isLoaded) {
    return <LaunchScreen />;
  }

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SetEditor" component={SetEditorScreen} />
      <Stack.Screen name="SetDetail" component={SetDetailScreen} />
      <Stack.Screen name="ChargeHistory" component={ChargeHistoryScreen} />
      <Stack.Screen name="UsageHistory" component={UsageHistoryScreen} />
      <Stack.Screen name="CellHistory" component={CellHistoryScreen} />
      <Stack.Screen name="RecordCharge" component={RecordChargeScreen} />
      <Stack.Screen name="AddPastCharge" component={AddPastChargeScreen} />
      <Stack.Screen name="EditCharge" component={EditChargeScreen} />
    </Stack.Navigator>
  );
}
