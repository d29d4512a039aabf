import { formatDate, formatDollars } from '@prizetally/domain/format';
import type { AskAnswer } from '../askAnswer';
import type { QueryResult } from '../execute/executeQuery';
import type { RestrictedRecords } from '../records/restrictRecords';
import { FACTS } from '../vocabulary/facts';
import { assembleAnswer, markBold, type Draft } from './draft';
import { formatChanges } from './formatChanges';
import { formatClaims } from './formatClaims';
import { formatGameList } from './formatGameList';
import { formatLookup } from './formatLookup';
import { formatLock, formatProblem, formatUnsupported } from './formatProblem';
import { formatTickets } from './formatTickets';
import { GENERAL_SUGGESTIONS } from './suggestions';
import { formatGameName } from './wording';

function draftAnswer(result: QueryResult, records: RestrictedRecords): Draft {
  switch (result.subject) {
    case 'games':
      return result.query.selection.namedGameIds.length > 0
        ? formatLookup(result, records)
        : formatGameList(result, records);
    case 'claims':
      return formatClaims(result, records);
    case 'changes':
      return formatChanges(result, records);
    case 'tickets':
      return formatTickets(result, records);
    case 'fact': {
      const asOfDate = markBold(formatDate(records.asOfDate));
      const lead = FACTS[result.factId].replace('{asOfDate}', asOfDate);
      return { outcome: 'answer', lead, suggestions: GENERAL_SUGGESTIONS };
    }
    case 'lowerPrize':
      return formatUnsupported(
        `I only know where and when top prizes were won, and the top prize of ${formatGameName(result.game)} is ${formatDollars(result.game.topPrizeAmount)}.`,
      );
    case 'locked':
      return formatLock(result.lock);
    case 'unanswered':
      return formatProblem(result.problem, records);
  }
}

export function formatAnswer(result: QueryResult, records: RestrictedRecords): AskAnswer {
  return assembleAnswer(draftAnswer(result, records));
}
