import type { AlertCondition } from '@prizetally/domain/alertRule';
import type { NotificationEntry } from '@prizetally/domain/notification';
import type { GameEvent } from '../import/importEvents';
import { buildNotificationEntry } from './notificationText';

/** A collapsed push shows only its first lines, so the rarest events come first. */
const EVENT_ORDER: GameEvent['type'][] = [
  'lastTopPrize',
  'newGame',
  'scoreIncreased',
  'topPrizeClaimed',
];

export function matchesEvent(condition: AlertCondition, event: GameEvent): boolean {
  if (condition.gameId !== null && condition.gameId !== event.game.id) return false;
  if (condition.type !== 'scoreAbove') return condition.type === event.type;
  if (event.type !== 'scoreIncreased') return false;
  return (event.previousScore ?? 0) <= condition.threshold && condition.threshold < event.score;
}

/** The claim of a last top prize is listed once, as lastTopPrize. */
function isRedundantClaim(event: GameEvent, matchedEvents: readonly GameEvent[]): boolean {
  return (
    event.type === 'topPrizeClaimed' &&
    matchedEvents.some(({ type, game }) => type === 'lastTopPrize' && game.id === event.game.id)
  );
}

function compareEvents(first: GameEvent, second: GameEvent): number {
  return (
    EVENT_ORDER.indexOf(first.type) - EVENT_ORDER.indexOf(second.type) ||
    second.game.topPrizeAmount - first.game.topPrizeAmount
  );
}

/** Returns one entry for each matched event, however many conditions and favorites match it. */
export function matchEvents(
  events: readonly GameEvent[],
  conditions: readonly AlertCondition[],
  favoriteGameIds: readonly string[],
): NotificationEntry[] {
  const matchedEvents = events.filter(
    (event) =>
      conditions.some((condition) => matchesEvent(condition, event)) ||
      (event.type === 'lastTopPrize' && favoriteGameIds.includes(event.game.id)),
  );
  return matchedEvents
    .filter((event) => !isRedundantClaim(event, matchedEvents))
    .sort(compareEvents)
    .map((event) => {
      const crossedThresholds = conditions
        .filter((condition) => matchesEvent(condition, event))
        .flatMap(({ threshold }) => threshold ?? []);
      return buildNotificationEntry(event, crossedThresholds);
    });
}
