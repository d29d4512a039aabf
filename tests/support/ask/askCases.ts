import { CHANGE_CASES } from './cases/changeCases';
import { CONDITION_CASES } from './cases/conditionCases';
import { CONVERSATION_CASES } from './cases/conversationCases';
import { DISCOURSE_CASES } from './cases/discourseCases';
import { FACT_CASES } from './cases/factCases';
import { FIGURE_CASES } from './cases/figureCases';
import { LIST_CASES } from './cases/listCases';
import { LOOKUP_CASES } from './cases/lookupCases';
import { MEANING_CASES } from './cases/meaningCases';
import { OUTCOME_CASES } from './cases/outcomeCases';
import { PLAYER_CASES } from './cases/playerCases';
import { QUERY_CASES } from './cases/queryCases';
import { REMARK_CASES } from './cases/remarkCases';
import { SAFETY_CASES } from './cases/safetyCases';
import { STORE_CASES } from './cases/storeCases';
import { WORDING_CASES } from './cases/wordingCases';

/**
 * Model-written and model-labelled chats about the sample site. Each chat of a group gets the
 * group's outcome, and a text with each of its substrings.
 */
export const ASK_CASES = [
  ...CHANGE_CASES,
  ...CONDITION_CASES,
  ...CONVERSATION_CASES,
  ...DISCOURSE_CASES,
  ...FACT_CASES,
  ...FIGURE_CASES,
  ...LIST_CASES,
  ...LOOKUP_CASES,
  ...MEANING_CASES,
  ...OUTCOME_CASES,
  ...PLAYER_CASES,
  ...QUERY_CASES,
  ...REMARK_CASES,
  ...SAFETY_CASES,
  ...STORE_CASES,
  ...WORDING_CASES,
].flatMap(({ chats, options = {}, outcome = 'answer', substrings = [] }) =>
  chats.map((chat) => ({ chat, options, outcome, substrings })),
);
