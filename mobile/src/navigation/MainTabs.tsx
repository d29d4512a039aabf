import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_FAMILIES } from '../../theme';
import { Icon, type IconName } from '../components/Icon';
import { useThemeColors } from '../hooks/useThemeColors';
import { GamesScreen } from '../screens/games/GamesScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PlayerHubScreen } from '../screens/playerHub/PlayerHubScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { translate } from '../translations/translate';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParamList>();

function buildTabOptions(
  label: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarLabel: label,
    tabBarAccessibilityLabel: translate('tabs.accessibilityLabel', { label }),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function MainTabs(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Games"
        component={GamesScreen}
        options={buildTabOptions(
          translate('tabs.games'),
          'ticket-confirmation',
          'ticket-confirmation-outline',
        )}
      />
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={buildTabOptions(
          translate('tabs.map'),
          'map-marker-radius',
          'map-marker-radius-outline',
        )}
      />
      <Tabs.Screen
        name="Hub"
        component={PlayerHubScreen}
        options={buildTabOptions(translate('tabs.hub'), 'wallet', 'wallet-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(translate('tabs.settings'), 'cog', 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}
