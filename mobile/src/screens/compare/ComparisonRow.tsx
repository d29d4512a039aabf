import { formatDollars } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { FactRow } from '../../components/FactRow';
import { TABULAR_FIGURES, Text } from '../../components/Text';
import { useGameData } from '../../hooks/useGameData';
import { formatGameNumber, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import type { ComparedFigure } from './comparedFigures';

interface ComparisonRowProps {
  figure: ComparedFigure;
  games: readonly Game[];
  /** Gives each game a labeled line instead of a column. */
  isStacked: boolean;
}

/** The figure's label spans the row, which leaves the whole width to the games' values. */
export function ComparisonRow({ figure, games, isStacked }: ComparisonRowProps): ReactElement {
  const { scoresByGameId } = useGameData();
  const cells = games.map((game) => {
    const score = scoresByGameId[game.id]?.total ?? null;
    return {
      label: joinDetails(game.name, formatGameNumber(game), formatDollars(game.price)),
      value: figure.describeValue(game, score),
      bar: figure.renderBar?.(game, score),
    };
  });

  return (
    <Box testID="comparison-row">
      <Box paddingHorizontal="m" paddingVertical="xs" backgroundColor="subtleBackground">
        <Text role="heading" variant="captionStrong" textAlign={isStacked ? 'left' : 'center'}>
          {translate(figure.labelKey)}
        </Text>
      </Box>
      {isStacked ? (
        <Box paddingHorizontal="m">
          {cells.map(({ label, value }) => (
            <FactRow key={label} label={label} value={value} />
          ))}
        </Box>
      ) : (
        <Box
          flexDirection="row"
          alignItems="flex-end"
          gap="xs"
          paddingHorizontal="xs"
          paddingVertical="s"
        >
          {cells.map(({ label, value, bar }) => (
            <Box key={label} accessible aria-label={`${label}: ${value}`} flex={1}>
              <Text variant="label" textAlign="center" style={TABULAR_FIGURES}>
                {value}
              </Text>
              {bar && <Box padding="xs">{bar}</Box>}
            </Box>
          ))}
        </Box>
      )}
    </Box>
  );
}
