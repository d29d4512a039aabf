import type { ReactElement, ReactNode } from 'react';
import { Box } from '../components/Box';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
  minHeight: 56,
  paddingVertical: 's',
} as const;

export interface ListItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A short figure at the end of the row. */
  value?: string;
  /** Must not be a control when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row inside a card. It shows a chevron when it has onPress. */
export function ListItem({
  title,
  subtitle,
  leading,
  value,
  trailing,
  onPress,
}: ListItemProps): ReactElement {
  const content = (
    <>
      {leading}
      <Box flex={1}>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Box>
      <Box flexDirection="row" alignItems="center" gap="xs" maxWidth="45%">
        {value !== undefined && (
          <Text variant="label" textAlign="right" flexShrink={1}>
            {value}
          </Text>
        )}
        {trailing}
        {onPress && <Icon name="chevron-right" color="textMuted" size={20} />}
      </Box>
    </>
  );
  if (!onPress) return <Box {...ROW_LAYOUT}>{content}</Box>;
  return (
    <Touchable {...ROW_LAYOUT} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
