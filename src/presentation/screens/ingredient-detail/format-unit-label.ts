import type { Measurement } from '@domain/measurement/amount';
import { formatUnit } from '@domain/measurement/format-measurement';

export function formatUnitLabel(measurement: Measurement): string {
  if (measurement.unit === null) return 'whole';
  // Without a number beside it, a lowercase "l" reads as "1" or "I".
  return measurement.unit === 'l' ? 'L' : formatUnit(measurement);
}
