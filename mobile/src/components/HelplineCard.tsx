import type { ReactElement } from 'react';
import { Card } from './Card';
import { HelplineButton } from './HelplineButton';
import { Text } from './Text';

export function HelplineCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card title={title}>
      <Text variant="secondary" marginBottom="xs">
        {message}
      </Text>
      <HelplineButton />
    </Card>
  );
}
