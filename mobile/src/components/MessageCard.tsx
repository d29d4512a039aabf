import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description?: string;
  action?: ButtonProps;
}

/** The card for an empty, locked or failed state. */
export function MessageCard({
  icon,
  title,
  description,
  action,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card padding="xl" gap="m">
      <Box alignSelf="center" padding="m" backgroundColor="accentBackground" borderRadius="full">
        <Icon name={icon} color="accent" size={28} />
      </Box>
      <Box gap="xs">
        <Text variant="heading" textAlign="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" textAlign="center">
            {description}
          </Text>
        )}
      </Box>
      {action && <Button variant="secondary" {...action} />}
      {children}
    </Card>
  );
}
