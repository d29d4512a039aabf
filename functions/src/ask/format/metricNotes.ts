import { METRICS } from '../metrics/metricTable';
import type { Metric } from '../query';

export const STATEWIDE_NOTE = 'These figures are the same everywhere in Texas.';

export function removeDuplicateMetrics(metrics: readonly Metric[]): Metric[] {
  return [...new Map(metrics.map((metric) => [JSON.stringify(metric), metric])).values()];
}

/** Returns the cautions that belong beside `metrics`. */
export function listMetricNotes(metrics: readonly Metric[]): (string | false)[] {
  return [
    metrics.some(({ id }) => METRICS[id].isEstimate) && 'Estimates rest on claimed prizes.',
    metrics.some(({ id }) => id === 'score') && 'A high score does not mean a profit.',
  ];
}
