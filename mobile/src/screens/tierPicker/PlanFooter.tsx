import type { ReactElement } from 'react';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { PlanChoice } from '../../data/subscription';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlanActivation } from '../../hooks/useSubscription';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { useOpenGamesOnActivation } from './useOpenGamesOnActivation';

interface PlanFooterProps {
  choice: PlanChoice;
  hasOffer: boolean;
}

export function PlanFooter({ choice, hasOffer }: PlanFooterProps): ReactElement {
  const navigation = useStackNavigation();
  const { access } = useAccount();
  const activation = usePlanActivation();
  const isUnavailable = !useIsOnline() || activation.isPending;
  useOpenGamesOnActivation(activation);

  const isRestore = activation.variables === 'restore';
  const isCurrentPlan = choice.tier === access.tier;
  const isPriceMissing = choice.tier === 'silver' && choice.pricePoint === undefined;

  function getPurchaseLabel(): string {
    if (isCurrentPlan) return translate('plans.current');
    if (isPriceMissing) return translate('plans.pickPrice');
    return translate('plans.continue', { tier: translate(`tiers.${choice.tier}`) });
  }

  return (
    <>
      <AccountErrorNotice
        error={activation.error}
        fallbackMessage={translate(isRestore ? 'plans.restoreFailed' : 'plans.purchaseFailed')}
      />
      {isRestore && activation.data === false && (
        <Notice tone="neutral" message={translate('plans.nothingToRestore')} />
      )}
      <Button
        label={getPurchaseLabel()}
        isBusy={activation.isPending && !isRestore}
        isDisabled={isUnavailable || !hasOffer || isCurrentPlan || isPriceMissing}
        onPress={() => activation.mutate(choice)}
      />
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-evenly">
        <Button
          variant="link"
          label={translate('plans.restore')}
          isDisabled={isUnavailable}
          onPress={() => activation.mutate('restore')}
        />
        {!navigation.canGoBack() && (
          <Button
            variant="link"
            label={translate('plans.skip')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Hub' })}
          />
        )}
      </Box>
    </>
  );
}
