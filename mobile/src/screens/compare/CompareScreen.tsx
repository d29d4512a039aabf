import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { DataBanners } from '../../components/DataBanners';
import { GameDataGate } from '../../components/GameDataGate';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { Text } from '../../components/Text';
import { useGameData } from '../../hooks/useGameData';
import type { StackScreenProps } from '../../navigation/routes';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { MethodologyCard } from '../../components/MethodologyCard';
import { COMPARED_FIGURES } from './comparedFigures';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';

/** The screen width that one game needs at a font scale of 1, so that "10,000,000" does not break. */
const MIN_WIDTH_PER_GAME = 105;

export function CompareScreen({ route }: StackScreenProps<'Compare'>): ReactElement {
  const { catalog, gamesById } = useGameData();
  const { width, fontScale } = useWindowDimensions();
  const games = route.params.gameIds.flatMap((gameId) => gamesById.get(gameId) ?? []);
  const isStacked = width < games.length * MIN_WIDTH_PER_GAME * fontScale;

  return (
    <Screen
      title={translate('compare.title')}
      subtitle={catalog ? describeAsOfDate(catalog) : undefined}
    >
      <GameDataGate feature="score">
        {!isStacked && <ComparisonHeader games={games} />}
        <ScrollPage>
          <DataBanners />
          <Card padding="none" gap="none" overflow="hidden">
            {COMPARED_FIGURES.map((figure) => (
              <ComparisonRow
                key={figure.labelKey}
                figure={figure}
                games={games}
                isStacked={isStacked}
              />
            ))}
          </Card>
          <MethodologyCard />
          <Text variant="caption" textAlign="center" padding="s">
            {translate('game.scoreCaveat')} {translate('game.unclaimedCaveat')}
          </Text>
        </ScrollPage>
      </GameDataGate>
    </Screen>
  );
}
