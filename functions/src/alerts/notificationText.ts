import { formatCount, formatDollars } from '@prizetally/domain/format';
import type { NotificationEntry } from '@prizetally/domain/notification';
import type { EventGame, GameEvent } from '../import/importEvents';
import type { PushMessage } from './pushSender';

/** Keeps a push within the 4 KB payload limit of APNs and FCM. */
const MAX_PUSH_ENTRY_COUNT = 25;

/** "2 top prizes of $1,000" */
function describeTopPrizes(count: number, { topPrizeAmount }: EventGame): string {
  const noun = count === 1 ? 'top prize' : 'top prizes';
  return `${formatCount(count)} ${noun} of ${formatDollars(topPrizeAmount)}`;
}

function describeRemaining({ topPrizesRemaining, topPrizesTotal }: EventGame): string {
  return `${formatCount(topPrizesRemaining)} of ${formatCount(topPrizesTotal)} left.`;
}

function describeEvent(event: GameEvent, crossedThresholds: readonly number[]): string {
  const { game } = event;
  switch (event.type) {
    case 'lastTopPrize':
      return `The last ${formatDollars(game.topPrizeAmount)} top prize was claimed.`;
    case 'topPrizeClaimed':
      return `${describeTopPrizes(event.claimedCount, game)} claimed. ${describeRemaining(game)}`;
    case 'newGame':
      return `New ${formatDollars(game.price)} game with ${describeTopPrizes(game.topPrizesRemaining, game)} left.`;
    case 'scoreIncreased':
      // Omits event.score, because a notification stays readable after Platinum ends.
      return `Its score rose above ${Math.max(...crossedThresholds)}.`;
  }
}

/** crossedThresholds must not be empty for a scoreIncreased event. */
export function buildNotificationEntry(
  event: GameEvent,
  crossedThresholds: readonly number[],
): NotificationEntry {
  const { id, gameNumber, name, price } = event.game;
  return {
    type: event.type === 'scoreIncreased' ? 'scoreAbove' : event.type,
    game: { id, gameNumber, name, price },
    description: describeEvent(event, crossedThresholds),
  };
}

function describeGame({ name, gameNumber }: NotificationEntry['game']): string {
  return `${name} #${gameNumber}`;
}

export function buildPushContent(
  entries: readonly NotificationEntry[],
): Pick<PushMessage, 'title' | 'body' | 'gameId'> {
  const gameCount = new Set(entries.map(({ game }) => game.id)).size;
  const [firstEntry] = entries;
  if (firstEntry && gameCount === 1) {
    const body = entries.map(({ description }) => description).join('\n');
    return { title: describeGame(firstEntry.game), body, gameId: firstEntry.game.id };
  }

  const lines = entries
    .slice(0, MAX_PUSH_ENTRY_COUNT)
    .map(({ game, description }) => `${describeGame(game)}: ${description}`);
  const omittedCount = entries.length - lines.length;
  if (omittedCount > 0) lines.push(`And ${omittedCount} more in the app.`);
  return { title: `Updates on ${gameCount} games`, body: lines.join('\n'), gameId: null };
}
