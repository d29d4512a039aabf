import { hasFeature } from '@prizetally/domain/access';
import type { Game } from '@prizetally/domain/game';
import { MAX_SCORE, MAX_SCORE_PARTS, MAX_SCORE_WITHOUT_TOP_PRIZES } from '@prizetally/domain/score';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { ScoreBar } from '../../components/ScoreBar';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { LockedFeatureItem } from '../../listitems/LockedFeatureItem';
import { translate } from '../../translations/translate';

const PART_NAMES = ['topPrizes', 'value', 'freshness'] as const;

export function ScoreCard({ game }: { game: Game }): ReactElement {
  const { access } = useAccount();
  const score = useGameData().scoresByGameId[game.id];

  if (!hasFeature(access, 'score')) {
    return (
      <Card paddingVertical="xs">
        <LockedFeatureItem title={translate('gameDetail.score.title')} feature="score" />
      </Card>
    );
  }
  if (!score) {
    return (
      <Card title={translate('gameDetail.score.title')}>
        <Text variant="secondary">{translate('gameDetail.score.unavailable')}</Text>
      </Card>
    );
  }
  return (
    <Card testID="score-card" gap="m">
      <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" justifyContent="space-between">
        <Text role="heading" variant="heading">
          {translate('gameDetail.score.title')}
        </Text>
        <Text variant="title" color="accent">
          {translate('common.countOfTotal', { part: score.total, total: MAX_SCORE })}
        </Text>
      </Box>
      <Box>
        {PART_NAMES.map((name) => (
          <Box key={name}>
            <FactRow
              label={translate(`gameDetail.score.parts.${name}`)}
              value={translate('common.countOfTotal', {
                part: score.parts[name].toFixed(1),
                total: MAX_SCORE_PARTS[name],
              })}
            />
            <ScoreBar points={score.parts[name]} maxPoints={MAX_SCORE_PARTS[name]} />
          </Box>
        ))}
      </Box>
      {game.topPrizesRemaining === 0 && (
        <Text variant="secondary">
          {translate('gameDetail.score.capped', { maxScore: MAX_SCORE_WITHOUT_TOP_PRIZES })}
        </Text>
      )}
      <Text variant="caption">{translate('game.scoreCaveat')}</Text>
    </Card>
  );
}
