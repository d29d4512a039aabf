import { hasFeature } from '@prizetally/domain/access';
import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useGameData } from '../hooks/useGameData';
import { translate } from '../translations/translate';
import { ErrorCard } from './ErrorCard';
import { LoadingCards } from './LoadingCards';
import { MessageCard } from './MessageCard';
import { ScrollPage } from './ScrollPage';
import { UpgradePrompt } from './UpgradePrompt';

function GameDataStatusCard(): ReactElement {
  const { status, refreshGames } = useGameData();
  if (status === 'failed')
    return <ErrorCard title={translate('errors.games')} onRetry={refreshGames} />;
  if (status === 'empty') {
    return (
      <MessageCard
        icon="database-clock-outline"
        title={translate('errors.noImport')}
        action={{ label: translate('common.retry'), onPress: refreshGames }}
      />
    );
  }
  return <LoadingCards />;
}

/** Renders its children once the tier includes `feature` and the game data is ready. */
export function GameDataGate({
  feature,
  children,
}: PropsWithChildren<ComponentProps<typeof UpgradePrompt>>): ReactNode {
  const isUnlocked = hasFeature(useAccount().access, feature);
  const { status } = useGameData();
  if (isUnlocked && status === 'ready') return children;
  return (
    <ScrollPage>
      {isUnlocked ? <GameDataStatusCard /> : <UpgradePrompt feature={feature} />}
    </ScrollPage>
  );
}
