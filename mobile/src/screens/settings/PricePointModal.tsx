import { formatDollars } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { Button } from '../../components/Button';
import { PricePointPicker } from '../../components/PricePointPicker';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { usePricePointChange } from '../../hooks/useSubscription';
import { SheetModal } from '../../modals/SheetModal';
import { translate } from '../../translations/translate';

export function PricePointModal({ onClose }: { onClose: () => void }): ReactElement {
  const { user } = useAccount();
  const change = usePricePointChange();
  const [pricePoint, setPricePoint] = useState(user.pricePoint);

  const footer =
    pricePoint === null || pricePoint === user.pricePoint ? (
      <Button variant="secondary" label={translate('account.done')} onPress={onClose} />
    ) : (
      <Button
        label={translate('pricePoint.change', { price: formatDollars(pricePoint) })}
        isBusy={change.isPending}
        onPress={() => change.mutate(pricePoint, { onSuccess: onClose })}
      />
    );

  return (
    <SheetModal title={translate('pricePoint.title')} onClose={onClose} footer={footer}>
      <Text variant="secondary">{translate('pricePoint.description')}</Text>
      <PricePointPicker selectedPricePoint={pricePoint} onSelect={setPricePoint} />
      <AccountErrorNotice error={change.error} fallbackMessage={translate('account.saveFailed')} />
    </SheetModal>
  );
}
