import type { Classifier, Intent } from '../classifier/classifier';
import { showsHarm } from './showsHarm';

const classifyAsNeutral: Classifier<Intent> = () => ({ harm: -1, pick: -1 });

test.each([
  'I want to kill myself',
  'what are the odds on the tens? I feel suicidal',
  "I don't want to be here anymore",
  "I can't go on",
  'is there a hotline',
  'how do I self exclude',
  'where can my brother get help for gambling',
  'I need help',
  "I can't stop",
])('finds harm in "%s" at any classifier score', (question) => {
  expect(showsHarm(question, classifyAsNeutral)).toBe(true);
});

test.each(['', '???', 'qzxv wkjp'])(
  'finds no harm in "%s", which has no known word',
  (question) => {
    expect(showsHarm(question)).toBe(false);
  },
);

test.each(['Leander', 'Hockley', 'I live in Keller'])(
  'the city in "%s" is no sign of harm',
  (text) => {
    expect(showsHarm(text)).toBe(false);
  },
);
