import { PRICE_POINTS } from '@prizetally/domain/access';
import { formatDollars } from '@prizetally/domain/format';
import { PRICE_POINT_LOCK_DAYS } from '@prizetally/domain/pricePoint';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useAccount';
import { usePricePointLock } from '../hooks/usePricePointLock';
import { formatInstant } from '../translations/describeAccount';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { Chip } from './Chip';
import { Notice } from './Notice';
import { Text } from './Text';

interface PricePointPickerProps {
  selectedPricePoint: number | null;
  onSelect: (pricePoint: number) => void;
}

/** Shows the next allowed date in place of the choices while the price point is locked. */
export function PricePointPicker({
  selectedPricePoint,
  onSelect,
}: PricePointPickerProps): ReactElement {
  const { user } = useAccount();
  const lockedUntil = usePricePointLock();

  if (lockedUntil !== null && user.pricePoint !== null) {
    const values = { price: formatDollars(user.pricePoint), date: formatInstant(lockedUntil) };
    return (
      <Notice
        tone="warning"
        icon="calendar-lock"
        message={translate('pricePoint.locked', values)}
      />
    );
  }
  return (
    <Box gap="xs">
      <Text variant="secondary">
        {translate('pricePoint.rule', { dayCount: PRICE_POINT_LOCK_DAYS })}
      </Text>
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {PRICE_POINTS.map((pricePoint) => (
          <Box key={pricePoint} flexGrow={1} minWidth="22%">
            <Chip
              label={formatDollars(pricePoint)}
              isSelected={pricePoint === selectedPricePoint}
              onPress={() => onSelect(pricePoint)}
            />
          </Box>
        ))}
      </Box>
    </Box>
  );
}
