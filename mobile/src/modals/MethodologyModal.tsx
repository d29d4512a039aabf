import type { ReactElement } from 'react';
import { Box } from '../components/Box';
import { Text } from '../components/Text';
import { translate } from '../translations/translate';
import { SheetModal } from './SheetModal';

const SECTION_NAMES = [
  'prizesLeft',
  'ticketsLeft',
  'overallOdds',
  'currentOdds',
  'returnPerDollar',
  'score',
] as const;

export function MethodologyModal({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <SheetModal title={translate('methodology.title')} onClose={onClose}>
      {SECTION_NAMES.map((name) => (
        <Box key={name} gap="xxs">
          <Text role="heading" variant="heading">
            {translate(`methodology.${name}.title`)}
          </Text>
          <Text variant="secondary">{translate(`methodology.${name}.body`)}</Text>
        </Box>
      ))}
    </SheetModal>
  );
}
