import { hasFeature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { GameDataGate } from '../../components/GameDataGate';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { RankingTable } from './RankingTable';
import { useGameSelection, type GameSelection } from './useGameSelection';

function getCompareLabel(count: number): string {
  return count === 0
    ? translate('rankings.selectionHint')
    : translate('rankings.compare', { count });
}

function CompareButtons({ gameIds, clearSelection }: GameSelection): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Box flexDirection="row" gap="s">
      {gameIds.length > 0 && (
        <Button
          variant="secondary"
          label={translate('rankings.clearSelection')}
          onPress={clearSelection}
        />
      )}
      <Button
        flex={1}
        label={getCompareLabel(gameIds.length)}
        isDisabled={gameIds.length <= 1}
        onPress={() => navigation.navigate('Compare', { gameIds })}
      />
    </Box>
  );
}

export function RankingsScreen(): ReactElement {
  const { access } = useAccount();
  const { status } = useGameData();
  const selection = useGameSelection();
  return (
    <Screen
      title={translate('rankings.title')}
      subtitle={translate('game.scoreCaveat')}
      footer={
        hasFeature(access, 'score') && status === 'ready' && <CompareButtons {...selection} />
      }
    >
      <GameDataGate feature="score">
        <RankingTable selection={selection} />
      </GameDataGate>
    </Screen>
  );
}
