import type { PaidTier } from '@prizetally/domain/access';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Games: undefined;
  Map: { gameId?: string } | undefined;
  Hub: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  GameDetail: { gameId: string };
  StoreDetail: { storeId: string };
  Ask: { gameId?: string } | undefined;
  Scanner: undefined;
  TicketForm: { ticketId?: string; gameId?: string; barcode?: string } | undefined;
  Rankings: undefined;
  Compare: { gameIds: string[] };
  Snapshots: undefined;
  /** gameId opens the form for a new rule on that game. */
  Alerts: { gameId?: string } | undefined;
  /** tier is the plan to preselect. */
  TierPicker: { tier?: PaidTier } | undefined;
  ResponsiblePlay: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
