import { getAccountRefusal } from '@prizetally/domain/accountRefusal';
import { useEffect, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import type { PlanActivation } from '../../hooks/useSubscription';
import { useStackNavigation } from '../../navigation/routes';

/** Opens Games after a purchase or a restore, or when a user without a plan gets one another way. */
export function useOpenGamesOnActivation({ data, error, isPending }: PlanActivation): void {
  const navigation = useStackNavigation();
  const hasPlan = useAccount().access.tier !== 'none';
  const [hadPlanOnMount] = useState(hasPlan);

  // A refused price point arrives together with the new plan, and the user must be able to read it.
  const isSettled = !isPending && getAccountRefusal(error) === null;
  const isActivated = hasPlan && isSettled && (data === true || !hadPlanOnMount);

  useEffect(() => {
    if (isActivated) navigation.popTo('Tabs', { screen: 'Games' });
  }, [isActivated, navigation]);
}
