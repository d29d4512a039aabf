import {
  ALERT_RULE_TYPES,
  alertConditionSchema,
  getIneligibilityReason,
  MAX_SCORE_THRESHOLD,
  MIN_SCORE_THRESHOLD,
  scoreThresholdSchema,
} from '@prizetally/domain/alertRule';
import { gameSchema } from '@prizetally/domain/game';
import { z } from 'zod';
import { translate } from '../../translations/translate';

/** Turns the form's fields into an AlertCondition, ignoring the fields that its type does not use. */
export const alertRuleFormSchema = z
  .object({
    type: z.enum(ALERT_RULE_TYPES),
    /** Null selects any game. */
    game: gameSchema.nullable(),
    threshold: z.string(),
  })
  .transform(({ type, game, threshold }) => ({
    type,
    game: type === 'newGame' ? null : game,
    threshold: type === 'scoreAbove' ? Number(threshold) : null,
  }))
  .superRefine(({ type, game, threshold }, context) => {
    const reason = game && getIneligibilityReason(type, game);
    if (reason) {
      const message = translate(`alertForm.gameErrors.${reason}`);
      context.addIssue({ code: 'custom', path: ['game'], message });
    }
    if (threshold !== null && !scoreThresholdSchema.safeParse(threshold).success) {
      const message = translate('alertForm.thresholdError', {
        min: MIN_SCORE_THRESHOLD,
        max: MAX_SCORE_THRESHOLD,
      });
      context.addIssue({ code: 'custom', path: ['threshold'], message });
    }
  })
  .transform(({ game, ...fields }) => alertConditionSchema.parse({ ...fields, gameId: game?.id }));
