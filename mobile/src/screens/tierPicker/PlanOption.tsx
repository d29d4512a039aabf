import type { PaidTier } from '@prizetally/domain/access';
import type { PropsWithChildren, ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TierTile } from '../../components/TierTile';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import type { Offer } from '../../services/billing';
import { translate, type TranslationKey } from '../../translations/translate';

const FEATURE_KEYS: Record<PaidTier, TranslationKey[]> = {
  silver: ['plans.features.onePrice', 'plans.features.askAndSnapshots', 'plans.features.ads'],
  gold: ['plans.features.allGames', 'plans.features.map', 'plans.features.scanner'],
  platinum: ['plans.features.gold', 'plans.features.score', 'plans.features.alerts'],
};

interface PlanOptionProps extends PropsWithChildren {
  tier: PaidTier;
  offer: Offer | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  tier,
  offer,
  isSelected,
  onSelect,
  children,
}: PlanOptionProps): ReactElement {
  const isCurrent = useAccount().access.tier === tier;
  return (
    <Card
      padding="none"
      gap="none"
      borderColor={isSelected ? 'accent' : 'border'}
      // The negative margin keeps the content still when the border widens.
      style={isSelected && { borderWidth: 2, margin: -1 }}
    >
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} padding="l" gap="s">
        <Box flexDirection="row" alignItems="center" gap="m">
          <TierTile tier={tier} />
          <Box flex={1}>
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
              <Text variant="title">{translate(`tiers.${tier}`)}</Text>
              {isCurrent && <Badge tone="info" label={translate('plans.currentBadge')} />}
            </Box>
            {offer && (
              <Text variant="secondary">
                {translate('plans.monthlyPrice', { price: offer.displayPrice })}
              </Text>
            )}
          </Box>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        </Box>
        <BulletList
          icon="check"
          iconColor="successText"
          items={FEATURE_KEYS[tier].map((key) => translate(key))}
        />
      </Touchable>
      {children && (
        <Box paddingHorizontal="l" paddingBottom="l">
          {children}
        </Box>
      )}
    </Card>
  );
}
