import type { Lock } from '../execute/findLock';
import type { Problem } from '../query';
import type { NameIndexes } from '../records/indexRecords';
import type { RestrictedRecords } from '../records/restrictRecords';
import { UNSUPPORTED_REPLIES } from '../vocabulary/unsupportedTopics';
import { MAX_ROW_COUNT, type Draft } from './draft';
import { GENERAL_SUGGESTIONS } from './suggestions';
import { formatGameName, joinWithAnd } from './wording';

const CAPABILITIES_NOTE =
  'I can answer about Texas scratch-off odds, prizes left, dates, winning stores and your logged tickets.';
const MAX_QUOTED_LENGTH = 60;

const LOCK_REPLIES = {
  ask: 'Ask is part of every paid plan. Choose a plan to get answers.',
  score: 'The score is part of Platinum. Upgrade to see it.',
  map: 'Searching stores is part of Gold. Upgrade to see where top prizes were sold.',
  otherPrices: 'Those games are not in your Silver plan. Upgrade to Gold to see every game.',
};

export function formatLock(lock: Lock): Draft {
  const lead =
    lock.reason === 'game'
      ? `${formatGameName(lock.game)} is not in your Silver plan. Upgrade to Gold to see every game.`
      : LOCK_REPLIES[lock.reason];
  return { outcome: 'locked', lead, suggestions: lock.reason === 'ask' ? [] : GENERAL_SUGGESTIONS };
}

export function formatUnsupported(lead: string): Draft {
  return {
    outcome: 'unsupported',
    lead,
    notes: [CAPABILITIES_NOTE],
    suggestions: GENERAL_SUGGESTIONS,
  };
}

function formatClarification(lead: string, suggestions: readonly string[] = []): Draft {
  return { outcome: 'clarification', lead, suggestions };
}

/** The tokenizer ends every ordinal in "th". */
function restoreOrdinals(text: string): string {
  return text
    .replace(/(?<!1)1th\b/g, '1st')
    .replace(/(?<!1)2th\b/g, '2nd')
    .replace(/(?<!1)3th\b/g, '3rd');
}

function quoteText(text: string): string {
  return `“${restoreOrdinals(text).slice(0, MAX_QUOTED_LENGTH)}”`;
}

function listLargestCities({ locations }: NameIndexes): string[] {
  return [...locations.storesByCity.values()]
    .sort((a, b) => b.length - a.length)
    .flatMap(([store]) => store?.city ?? []);
}

function formatAmbiguousGame(gameIds: readonly string[], records: RestrictedRecords): Draft {
  const games = gameIds.flatMap((id) => records.names.catalogGamesById.get(id) ?? []);
  const names = joinWithAnd(games.slice(0, MAX_ROW_COUNT).map(formatGameName));
  const choices = games.filter(({ id }) => records.gamesById.has(id));
  return formatClarification(
    `${games.length} games fit that name${games.length > MAX_ROW_COUNT ? ', including' : ':'} ${names}. Which one do you mean?`,
    choices.map(({ name, gameNumber }) => `${name} #${gameNumber}`),
  );
}

export function formatProblem(problem: Problem, records: RestrictedRecords): Draft {
  switch (problem.kind) {
    case 'missingGame':
      return formatClarification(
        'Which game do you mean? Tell me its name or its four-digit number.',
      );
    case 'ambiguousGame':
      return formatAmbiguousGame(problem.gameIds, records);
    case 'missingLocation':
      return formatClarification(
        'Which city or ZIP code do you mean?',
        listLargestCities(records.names),
      );
    case 'missingMetric':
    case 'pickRequest':
      return formatClarification(
        'Which figure do you want: odds, top prizes left, price or dates?',
        GENERAL_SUGGESTIONS,
      );
    case 'unclearWords':
      return formatClarification(
        `I did not understand how ${problem.text ? quoteText(problem.text) : 'part of that'} fits in. Can you ask it another way?`,
      );
    case 'unknownGame':
      return formatUnsupported(
        `I don’t know a Texas scratch-off called ${quoteText(problem.text)}. Try the game number on the ticket.`,
      );
    case 'unknownLocation':
      return formatUnsupported(
        `I have no city or store called ${quoteText(problem.text)} among the sellers of top prizes.`,
      );
    case 'noHistory':
      return formatUnsupported(
        'For past dates I only have top prize counts. Every other figure is the current one.',
      );
    case 'unsupportedTopic':
      return formatUnsupported(UNSUPPORTED_REPLIES[problem.topic]);
  }
}
