import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Box } from '../components/Box';
import { Touchable } from '../components/Touchable';
import { useThemeColors } from '../hooks/useThemeColors';
import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: a tap anywhere on it toggles. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  const colors = useThemeColors();
  // react-native-web uses activeThumbColor, not thumbColor, for a switch that is on.
  const thumbColors = { thumbColor: colors.textOnFill, activeThumbColor: colors.textOnFill };
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListItem
        {...itemProps}
        trailing={
          <Box aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={isOn}
              trackColor={{ true: colors.accentFill, false: colors.mutedFill }}
              {...thumbColors}
            />
          </Box>
        }
      />
    </Touchable>
  );
}
