import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Offer } from '../../services/billing';
import { describeEndedPlan } from '../../translations/describeAccount';
import { translate } from '../../translations/translate';

export function PlanNotices({ offers }: { offers: UseQueryResult<Offer[]> }): ReactElement {
  const { user, access } = useAccount();
  const isOnline = useIsOnline();
  const endedPlanMessage = access.tier === 'none' ? describeEndedPlan(user) : null;
  return (
    <>
      {endedPlanMessage !== null && <Notice tone="info" message={endedPlanMessage} />}
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={translate('plans.offline')} />
      )}
      {offers.data?.length === 0 && <Notice tone="info" message={translate('plans.unavailable')} />}
      {isOnline && offers.isError && (
        <Notice tone="error" message={translate('plans.offersFailed')}>
          <Button variant="secondary" label={translate('common.retry')} onPress={offers.refetch} />
        </Notice>
      )}
    </>
  );
}
