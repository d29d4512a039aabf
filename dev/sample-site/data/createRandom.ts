import Chance from 'chance';

const SEED = 'prizetally';

export type Random = Chance.Chance;

/** Each streamName has its own sequence, so adding a game changes no other game's figures. */
export function createRandom(streamName: string): Random {
  return new Chance(`${SEED}/${streamName}`);
}
