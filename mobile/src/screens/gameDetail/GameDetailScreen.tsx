import type { IsoDate } from '@prizetally/domain/dates';
import { formatDollars, formatShortDate } from '@prizetally/domain/format';
import { isGameOnSale, type CatalogGame, type Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DataBanners } from '../../components/DataBanners';
import { FavoriteButton } from '../../components/FavoriteButton';
import { GameDataGate } from '../../components/GameDataGate';
import { GameNotices } from '../../components/GameNotices';
import { HeaderButton } from '../../components/IconButton';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { UpgradePrompt } from '../../components/UpgradePrompt';
import { useGameData } from '../../hooks/useGameData';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { formatGameNumber, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { AmountOddsCard } from './AmountOddsCard';
import { GameFactsCard } from './GameFactsCard';
import { HistoryCard } from './HistoryCard';
import { MethodologyCard } from '../../components/MethodologyCard';
import { PrizeTable } from './PrizeTable';
import { ScoreCard } from './ScoreCard';
import { TopPrizeCard } from './TopPrizeCard';
import { WinningStoresCard } from './WinningStoresCard';

function describeGame(catalogGame: CatalogGame, game: Game | undefined, today: IsoDate): string {
  return joinDetails(
    formatGameNumber(catalogGame),
    formatDollars(catalogGame.price),
    game && translate('gameDetail.asOf', { date: formatShortDate(game.asOfDate, today) }),
  );
}

function GameCards({ game }: { game: Game }): ReactElement {
  return (
    <>
      <DataBanners />
      <GameNotices game={game} />
      <TopPrizeCard game={game} />
      <HistoryCard game={game} />
      <PrizeTable game={game} />
      <AmountOddsCard game={game} />
      {isGameOnSale(game) && <ScoreCard game={game} />}
      <GameFactsCard game={game} />
      <MethodologyCard asOfDate={game.asOfDate} />
      <WinningStoresCard game={game} />
    </>
  );
}

export function GameDetailScreen({
  navigation,
  route,
}: StackScreenProps<'GameDetail'>): ReactElement {
  const { gameId } = route.params;
  const today = useToday();
  const { catalogGamesById, gamesById } = useGameData();
  const catalogGame = catalogGamesById.get(gameId);
  const game = gamesById.get(gameId);

  return (
    <Screen
      title={catalogGame?.name ?? translate('gameDetail.title')}
      subtitle={catalogGame && describeGame(catalogGame, game, today)}
      actions={
        game && (
          <>
            {isGameOnSale(game) && (
              <HeaderButton
                icon="bell-plus-outline"
                label={translate('gameDetail.setAlert')}
                onPress={() => navigation.navigate('Alerts', { gameId })}
              />
            )}
            <FavoriteButton game={game} outlineColor="textOnFill" />
          </>
        )
      }
      footer={
        game && (
          <Button
            icon="chat-question-outline"
            label={translate('gameDetail.ask')}
            onPress={() => navigation.navigate('Ask', { gameId })}
          />
        )
      }
    >
      <GameDataGate feature="games">
        <ScrollPage key={gameId}>
          {game && <GameCards game={game} />}
          {!game && catalogGame && <UpgradePrompt feature="allGames" />}
          {!catalogGame && (
            <MessageCard
              icon="ticket-outline"
              title={translate('game.notFound')}
              action={{ label: translate('common.goBack'), onPress: navigation.goBack }}
            />
          )}
        </ScrollPage>
      </GameDataGate>
    </Screen>
  );
}
