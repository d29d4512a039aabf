import { formatCompactDollars, formatCount, formatOdds } from '@prizetally/domain/format';
import { isGameOnSale, type Game } from '@prizetally/domain/game';
import { memo, type ReactElement } from 'react';
import { Box } from '../components/Box';
import { CARD_SURFACE } from '../components/Card';
import { FavoriteButton } from '../components/FavoriteButton';
import { GameBadges } from '../components/GameBadges';
import { PriceTile } from '../components/PriceTile';
import { Text } from '../components/Text';
import { TopPrizeBar } from '../components/TopPrizeBar';
import { Touchable } from '../components/Touchable';
import { useOlderCountsText } from '../hooks/useOlderCountsText';
import { useStackNavigation } from '../navigation/routes';
import { formatGameNumber, joinDetails } from '../translations/describeData';
import { translate } from '../translations/translate';

interface GameListItemProps {
  game: Game;
  score?: number;
  /** An extra line, such as the figure that the list is sorted by. */
  detail?: string;
}

function describeOverallOdds({ overallOdds }: Game): string {
  return overallOdds === null
    ? translate('game.oddsNotPublished')
    : translate('game.odds', { odds: formatOdds(overallOdds) });
}

function TopPrizeCount({ game }: { game: Game }): ReactElement {
  const color = game.topPrizesRemaining === 0 ? 'destructive' : 'text';
  return (
    <Text color={color} flexGrow={1} flexShrink={1}>
      <Text variant="label" color={color}>
        {translate('common.countOfTotal', {
          part: formatCount(game.topPrizesRemaining),
          total: formatCount(game.topPrizesTotal),
        })}
      </Text>{' '}
      {translate('game.topPrizesLeft', { amount: formatCompactDollars(game.topPrizeAmount) })}
    </Text>
  );
}

/** The card of an unlocked game. It opens Game Detail. */
export const GameListItem = memo(function GameListItem({
  game,
  score,
  detail,
}: GameListItemProps): ReactElement {
  const navigation = useStackNavigation();
  const olderCountsText = useOlderCountsText(game);
  return (
    <Box {...CARD_SURFACE} testID={`game-${game.id}`}>
      <Touchable
        padding="m"
        gap="s"
        onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      >
        <Box
          flexDirection="row"
          alignItems="flex-start"
          gap="s"
          marginRight="xs"
          paddingRight="xxl"
        >
          <PriceTile
            price={game.price}
            isMuted={game.topPrizesRemaining === 0 || !isGameOnSale(game)}
          />
          <Box flex={1}>
            <Text variant="heading">{game.name}</Text>
            <Text variant="caption">
              {joinDetails(formatGameNumber(game), describeOverallOdds(game))}
            </Text>
          </Box>
          {score !== undefined && (
            <Box alignItems="center">
              <Text variant="title" color="accent" lineHeight={22}>
                {score}
              </Text>
              <Text variant="caption">{translate('game.score')}</Text>
            </Box>
          )}
        </Box>
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="xs">
          <TopPrizeCount game={game} />
          <Box flexDirection="row" flexWrap="wrap" flexShrink={1} gap="xs">
            <GameBadges game={game} />
          </Box>
        </Box>
        <TopPrizeBar game={game} />
        {detail !== undefined && <Text variant="captionStrong">{detail}</Text>}
        {olderCountsText !== null && <Text variant="caption">{olderCountsText}</Text>}
        {game.isPromotional && <Text variant="caption">{translate('game.promotional')}</Text>}
      </Touchable>
      {/* A sibling of the Touchable, because screen readers cannot reach a nested button. */}
      <Box position="absolute" top={9} right={2}>
        <FavoriteButton game={game} />
      </Box>
    </Box>
  );
});
