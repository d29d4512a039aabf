import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';

const SHORTCUTS = [
  { routeName: 'Rankings', icon: 'podium', labelKey: 'games.rankings' },
  { routeName: 'Snapshots', icon: 'calendar-text-outline', labelKey: 'games.snapshots' },
  { routeName: 'Alerts', icon: 'bell-outline', labelKey: 'games.alerts' },
] as const;

export function GameShortcuts(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          flexGrow={1}
          flexDirection="row"
          alignItems="center"
          justifyContent="center"
          gap="xs"
          paddingHorizontal="xs"
          backgroundColor="accentBackground"
          borderRadius="m"
        >
          <Icon name={icon} color="accent" size={18} />
          <Text variant="label" color="accent">
            {translate(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}
