import { z } from 'zod';
import { catalogSchema } from './catalog';
import { isoDateSchema } from './dates';
import { gameIdSchema, gameSchema } from './game';
import { storeSchema } from './store';
import { instantSchema } from './user';

export const DAILY_QUESTION_LIMIT = 20;
/** In Unicode code points. */
export const MAX_QUESTION_LENGTH = 500;

const clientIdSchema = z.string().regex(/^[a-z\d][\w-]{0,63}$/i);
export const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

export const askCallSchema = z.object({
  question: questionSchema,
  /** A repeated requestId returns the stored answer and is not counted again. */
  requestId: clientIdSchema.nullish(),
  /** The game that a question without a game refers to. */
  gameId: gameIdSchema.nullish(),
  /** Stored with the question, so that the app can tell which questions belong together. */
  chatId: clientIdSchema.nullish(),
  /** The earlier questions of the same chat, oldest first. */
  previousQuestions: z.array(questionSchema).max(DAILY_QUESTION_LIMIT).default([]),
  /** Epoch milliseconds on the server's clock, after which nothing is stored or counted. */
  deadline: z.number().nullish(),
});
export type AskCall = z.infer<typeof askCallSchema>;

export const askQuotaSchema = z.object({
  /** Today in Texas. */
  date: isoDateSchema,
  remainingCount: z.number(),
  /** The end of `date`, in epoch milliseconds. */
  resetsAt: z.number(),
  /** Epoch milliseconds. It lets the app correct for a wrong device clock. */
  serverTime: z.number(),
});
export type AskQuota = z.infer<typeof askQuotaSchema>;

const textSpanSchema = z.object({ text: z.string(), isBold: z.boolean() });
export type TextSpan = z.infer<typeof textSpanSchema>;

export const citedGameSchema = gameSchema.pick({
  id: true,
  gameNumber: true,
  name: true,
  price: true,
  status: true,
  topPrizeAmount: true,
  topPrizesTotal: true,
  topPrizesRemaining: true,
});
export type CitedGame = z.infer<typeof citedGameSchema>;

export const citedStoreSchema = storeSchema.pick({
  id: true,
  name: true,
  address: true,
  city: true,
});

const citationBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('game'), game: citedGameSchema, spans: z.array(textSpanSchema) }),
  z.object({ type: z.literal('store'), store: citedStoreSchema, spans: z.array(textSpanSchema) }),
]);
/** A cited record as it was when answered. spans are its figures in a list, and otherwise empty. */
export type CitationBlock = z.infer<typeof citationBlockSchema>;

const answerBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paragraph'), spans: z.array(textSpanSchema) }),
  citationBlockSchema,
]);
export type AnswerBlock = z.infer<typeof answerBlockSchema>;

const messageSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** A question and its answer share requestId and createdAt. */
  requestId: z.string(),
  createdAt: instantSchema,
  text: z.string(),
  citedGameIds: z.array(z.string()),
});

const questionMessageSchema = messageSchema.extend({
  role: z.literal('user'),
  chatId: z.string().nullable(),
  /** The date of createdAt in Texas. */
  date: isoDateSchema,
});

export const answerMessageSchema = messageSchema.extend({
  role: z.literal('assistant'),
  outcome: z.enum(['answer', 'refusal', 'helpline', 'locked', 'clarification', 'unsupported']),
  citedStoreIds: z.array(z.string()),
  /** `text` and its citations, laid out for the screen. */
  blocks: z.array(answerBlockSchema),
  suggestions: z.array(z.string()),
  /** Null unless outcome is answer or refusal, the two that can state figures. */
  source: catalogSchema.pick({ asOfDate: true, sourceName: true }).nullable(),
});
export type AnswerMessage = z.infer<typeof answerMessageSchema>;

/** The document users/{uid}/askMessages/{id}. */
export const askMessageSchema = z.discriminatedUnion('role', [
  questionMessageSchema,
  answerMessageSchema,
]);
export type AskMessage = z.infer<typeof askMessageSchema>;

export const askTurnSchema = z.object({
  question: questionMessageSchema,
  answer: answerMessageSchema,
});
export type AskTurn = z.infer<typeof askTurnSchema>;

export const askResponseSchema = answerMessageSchema.extend({
  question: questionMessageSchema,
  quota: askQuotaSchema,
});
export type AskResponse = z.infer<typeof askResponseSchema>;
