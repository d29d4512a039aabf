import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { PriceTile } from '../../components/PriceTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { formatGameNumber } from '../../translations/describeData';

/** One column title per game. A tap opens Game Detail. */
export function ComparisonHeader({ games }: { games: readonly Game[] }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Box
      flexDirection="row"
      gap="xs"
      paddingHorizontal="l"
      backgroundColor="cardBackground"
      borderColor="border"
      borderBottomWidth={1}
    >
      {games.map((game) => (
        <Touchable
          key={game.id}
          onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
          flex={1}
          alignItems="center"
          paddingVertical="s"
        >
          <PriceTile price={game.price} isMuted={game.topPrizesRemaining === 0} />
          <Text variant="captionStrong" color="text" textAlign="center" paddingTop="xs">
            {game.name}
          </Text>
          <Text variant="caption">{formatGameNumber(game)}</Text>
        </Touchable>
      ))}
    </Box>
  );
}
