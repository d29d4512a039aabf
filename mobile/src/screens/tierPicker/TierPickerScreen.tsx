import { PAID_TIERS, type PaidTier } from '@prizetally/domain/access';
import { useState, type ReactElement } from 'react';
import { PricePointPicker } from '../../components/PricePointPicker';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { Text } from '../../components/Text';
import type { PlanChoice } from '../../data/subscription';
import { useAccount } from '../../hooks/useAccount';
import { useOffers } from '../../hooks/useSubscription';
import type { StackScreenProps } from '../../navigation/routes';
import type { Offer } from '../../services/billing';
import { translate } from '../../translations/translate';
import { PlanFooter } from './PlanFooter';
import { PlanNotices } from './PlanNotices';
import { PlanOption } from './PlanOption';

const DEFAULT_TIER = 'gold';

export function TierPickerScreen({ route }: StackScreenProps<'TierPicker'>): ReactElement {
  const { user, access } = useAccount();
  const offers = useOffers();
  const [choice, setChoice] = useState<PlanChoice>({
    tier: route.params?.tier ?? (user.tier === 'none' ? DEFAULT_TIER : user.tier),
    pricePoint: user.pricePoint ?? undefined,
  });

  function findOffer(tier: PaidTier): Offer | undefined {
    return offers.data?.find((offer) => offer.tier === tier);
  }

  return (
    <Screen
      title={translate('plans.title')}
      subtitle={translate('plans.subtitle')}
      footer={
        <PlanFooter
          choice={choice.tier === 'silver' ? choice : { tier: choice.tier }}
          hasOffer={findOffer(choice.tier) !== undefined}
        />
      }
    >
      <ScrollPage>
        <PlanNotices offers={offers} />
        {PAID_TIERS.map((tier) => (
          <PlanOption
            key={tier}
            tier={tier}
            offer={findOffer(tier)}
            isSelected={tier === choice.tier}
            onSelect={() => setChoice({ ...choice, tier })}
          >
            {tier === 'silver' && choice.tier === 'silver' && access.tier !== 'silver' && (
              <PricePointPicker
                selectedPricePoint={choice.pricePoint ?? null}
                onSelect={(pricePoint) => setChoice({ tier, pricePoint })}
              />
            )}
          </PlanOption>
        ))}
        <Text variant="caption" textAlign="center" padding="xs">
          {translate('plans.terms')}
        </Text>
      </ScrollPage>
    </Screen>
  );
}
