import { createInterface } from 'node:readline';
import { tierSchema } from '@prizetally/domain/access';
import { addDays } from '@prizetally/domain/dates';
import { loggedTicketSchema } from '@prizetally/domain/ticket';
import { Command } from 'commander';
import { z } from 'zod';
import { answerQuestion } from '../ask/answerQuestion';
import { indexRecords } from '../ask/records/indexRecords';
import { restrictRecords } from '../ask/records/restrictRecords';
import { loadSourceDirectory } from '../import/loadSourceDirectory';
import { runProgram } from './runProgram';

const ticketSchema = loggedTicketSchema.pick({
  gameId: true,
  purchasedAt: true,
  cost: true,
  result: true,
  prizeAmount: true,
});

const requestSchema = z.object({
  question: z.string(),
  tier: tierSchema,
  pricePoint: z.number().nullable().default(null),
  gameId: z.string().optional(),
  previousQuestions: z.array(z.string()).default([]),
  favoriteGameIds: z.array(z.string()).default([]),
  tickets: z.array(ticketSchema).default([]),
});

function parseRequest(line: string, lineNumber: number): z.infer<typeof requestSchema> {
  try {
    return requestSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Standard input line ${lineNumber} is not a request: ${reason}`, {
      cause: error,
    });
  }
}

async function answerBatch(directory: string): Promise<void> {
  const indexedRecords = indexRecords(await loadSourceDirectory(directory));
  const today = addDays(indexedRecords.asOfDate, 1);
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    const { tier, pricePoint, ...request } = parseRequest(line, lineNumber);
    const records = restrictRecords(indexedRecords, { tier, pricePoint });
    console.log(JSON.stringify(answerQuestion({ ...request, today }, records)));
  }
}

runProgram(
  new Command('ask:batch')
    .description('Answers one JSON request per line of standard input. Uses no database.')
    .argument('<directory>', "a directory of the state's files; today is the day after its report")
    .action(answerBatch),
);
