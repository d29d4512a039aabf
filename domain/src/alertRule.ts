import { z } from 'zod';
import { isoDateSchema } from './dates';
import { gameIdSchema, isGameOnSale, type Game } from './game';
import { MAX_SCORE } from './score';
import { instantSchema } from './user';

export const MAX_ALERT_RULE_COUNT = 25;
export const MIN_SCORE_THRESHOLD = 1;
export const MAX_SCORE_THRESHOLD = MAX_SCORE - 1;

export const ALERT_RULE_TYPES = [
  'lastTopPrize',
  'topPrizeClaimed',
  'scoreAbove',
  'newGame',
] as const;
export type AlertRuleType = (typeof ALERT_RULE_TYPES)[number];

export const scoreThresholdSchema = z.int().min(MIN_SCORE_THRESHOLD).max(MAX_SCORE_THRESHOLD);

/** Null matches any game. */
const ruleGameIdSchema = gameIdSchema.nullable().default(null);
const unusedFieldSchema = z.null().default(null);

/** What a rule matches. A newGame rule has no gameId, because its game does not exist yet. */
export const alertConditionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['lastTopPrize', 'topPrizeClaimed']),
    gameId: ruleGameIdSchema,
    threshold: unusedFieldSchema,
  }),
  z.object({
    type: z.literal('scoreAbove'),
    gameId: ruleGameIdSchema,
    threshold: scoreThresholdSchema,
  }),
  z.object({ type: z.literal('newGame'), gameId: unusedFieldSchema, threshold: unusedFieldSchema }),
]);
export type AlertCondition = z.infer<typeof alertConditionSchema>;

/** The document users/{uid}/alertRules/{id}. */
export const alertRuleSchema = alertConditionSchema.and(
  z.object({
    id: z.string(),
    active: z.boolean(),
    createdAt: instantSchema,
    /** The date in Texas on which the rule last fired; null when it never has. */
    lastFiredDate: isoDateSchema.nullable(),
  }),
);
export type AlertRule = z.infer<typeof alertRuleSchema>;

/** Equal conditions share an id, so a repeated request cannot create a duplicate rule. */
export function getAlertRuleId({ type, gameId, threshold }: AlertCondition): string {
  return [type, gameId ?? 'any', threshold].filter((part) => part !== null).join('-');
}

/** Returns why a rule of `type` on `game` cannot fire, or null when it can. */
export function getIneligibilityReason(
  type: AlertRuleType,
  game: Game,
): 'notOnSale' | 'noTopPrizes' | null {
  if (!isGameOnSale(game)) return 'notOnSale';
  return type !== 'scoreAbove' && game.topPrizesRemaining === 0 ? 'noTopPrizes' : null;
}
