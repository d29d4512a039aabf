import { formatDollars, formatRoundedDollars } from '@prizetally/domain/format';
import { MAX_SCORE } from '@prizetally/domain/score';
import { memo, type ReactElement } from 'react';
import { lightTheme, MIN_TOUCH_SIZE } from '../../../theme';
import { Box } from '../../components/Box';
import { CardRow } from '../../components/CardRow';
import { Icon } from '../../components/Icon';
import { ScoreBar } from '../../components/ScoreBar';
import { TABULAR_FIGURES, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { formatGameNumber, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import type { RankedGame } from './rankGames';

/** With fixed minimum widths, every row's score bar has the same length. */
const MIN_SCORE_WIDTH = 20;
const MIN_VALUE_WIDTH = 60;
/** The checkbox's touch area extends into the card's padding. */
const CHECKBOX_OFFSET = { marginLeft: -lightTheme.spacing.m };

interface RankingRowProps extends RankedGame {
  isLast: boolean;
  isSelected: boolean;
  isSelectable: boolean;
  onToggle: (gameId: string) => void;
}

function ScoreLine({ score }: Pick<RankedGame, 'score'>): ReactElement {
  if (score === null) return <Text variant="caption">{translate('rankings.noScore')}</Text>;
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <Box flex={1}>
        <ScoreBar points={score} maxPoints={MAX_SCORE} />
      </Box>
      <Box minWidth={MIN_SCORE_WIDTH}>
        <Text
          variant="label"
          aria-label={translate('rankings.scoreLabel', { score })}
          style={TABULAR_FIGURES}
        >
          {score}
        </Text>
      </Box>
    </Box>
  );
}

export const RankingRow = memo(function RankingRow({
  game,
  score,
  remainingValue,
  isLast,
  isSelected,
  isSelectable,
  onToggle,
}: RankingRowProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <CardRow isFirst={false} isLast={isLast}>
      <Box testID={`ranking-${game.id}`} flexDirection="row" style={CHECKBOX_OFFSET}>
        <Touchable
          role="checkbox"
          aria-label={translate('rankings.select', {
            name: game.name,
            number: formatGameNumber(game),
          })}
          aria-checked={isSelected}
          disabled={!isSelected && !isSelectable}
          onPress={() => onToggle(game.id)}
          width={MIN_TOUCH_SIZE}
          alignItems="center"
          justifyContent="center"
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        </Touchable>
        <Touchable
          onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="s"
          paddingTop="m"
          paddingBottom="s"
        >
          <Box flex={1}>
            <Text variant="label">{game.name}</Text>
            <Text variant="caption">
              {joinDetails(
                formatGameNumber(game),
                formatDollars(game.price),
                game.topPrizesRemaining === 0 && translate('game.badges.noTopPrizes'),
              )}
            </Text>
            <ScoreLine score={score} />
          </Box>
          <Box minWidth={MIN_VALUE_WIDTH}>
            <Text variant="label" textAlign="right" style={TABULAR_FIGURES}>
              {formatRoundedDollars(remainingValue)}
            </Text>
          </Box>
        </Touchable>
      </Box>
    </CardRow>
  );
});
