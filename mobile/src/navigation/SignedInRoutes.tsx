import type { User } from '@prizetally/domain/user';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useAccount';
import { EntitlementSync } from '../providers/EntitlementSync';
import { PushListener } from '../providers/PushListener';
import { SignedInProviders } from '../providers/SignedInProviders';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { AskScreen } from '../screens/ask/AskScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { GameDetailScreen } from '../screens/gameDetail/GameDetailScreen';
import { RankingsScreen } from '../screens/rankings/RankingsScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ResponsiblePlayScreen } from '../screens/settings/ResponsiblePlayScreen';
import { SnapshotsScreen } from '../screens/snapshots/SnapshotsScreen';
import { StoreDetailScreen } from '../screens/storeDetail/StoreDetailScreen';
import { TicketFormScreen } from '../screens/ticketForm/TicketFormScreen';
import { TierPickerScreen } from '../screens/tierPicker/TierPickerScreen';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<StackParamList>();

function SignedInStack(): ReactElement {
  const { access } = useAccount();
  return (
    <Stack.Navigator
      initialRouteName={access.tier === 'none' ? 'TierPicker' : 'Tabs'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="GameDetail" component={GameDetailScreen} />
      <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />
      <Stack.Screen name="Ask" component={AskScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="TicketForm" component={TicketFormScreen} />
      <Stack.Screen name="Rankings" component={RankingsScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="TierPicker" component={TierPickerScreen} />
      <Stack.Screen name="ResponsiblePlay" component={ResponsiblePlayScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}

export function SignedInRoutes({ user }: { user: User }): ReactElement {
  return (
    <SignedInProviders user={user}>
      <ThemedNavigationContainer>
        <SignedInStack />
        <EntitlementSync />
        <PushListener />
      </ThemedNavigationContainer>
    </SignedInProviders>
  );
}
