import type { ReactElement } from 'react';
import type { ThemeColor } from '../../theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BulletListProps {
  items: string[];
  icon: IconName;
  iconColor: ThemeColor;
}

export function BulletList({ items, icon, iconColor }: BulletListProps): ReactElement {
  return (
    <Box gap="xs">
      {items.map((item) => (
        <Box key={item} flexDirection="row" gap="s">
          <Icon name={icon} color={iconColor} size={20} />
          <Text flex={1}>{item}</Text>
        </Box>
      ))}
    </Box>
  );
}
