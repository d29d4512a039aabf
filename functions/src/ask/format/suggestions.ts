import { formatDollars } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import type { MetricId } from '../metrics/metricTable';
import type { Metric } from '../query';

/** Every paid tier gets an answer to these. */
export const GENERAL_SUGGESTIONS = [
  'Which games have the best odds?',
  'Which games have no top prizes left?',
  'Which games are closing?',
];

export const TICKET_SUGGESTIONS = [
  'How much did I spend this week?',
  'How much did I spend last month?',
  'What is my biggest win?',
];

export const CHANGE_SUGGESTIONS = [
  'Which games had a top prize claimed in the last 7 days?',
  'Which games have no top prizes left?',
];

/** Returns questions about `game` that the answer's own metrics leave open. */
export function suggestForGame(game: Game | undefined, shownMetrics: readonly Metric[]): string[] {
  if (!game) return GENERAL_SUGGESTIONS;
  const number = `#${game.gameNumber}`;
  const questions: [MetricId, string][] = [
    ['topPrizesRemaining', `Top prizes left on ${number}?`],
    ['overallOdds', `Odds on ${number}?`],
    ['prizeLevels', `Prize table for ${number}?`],
  ];
  const [firstQuestion = '', ...otherQuestions] = questions
    .filter(([metricId]) => !shownMetrics.some(({ id }) => id === metricId))
    .map(([, question]) => question);
  const hasClaims = game.topPrizesRemaining < game.topPrizesTotal;
  return [
    firstQuestion,
    hasClaims ? `Which stores sold ${number} top prizes?` : '',
    `Show all ${formatDollars(game.price)} games`,
    ...otherQuestions,
  ].filter(Boolean);
}
