import type { Measurement } from '@domain/measurement/amount';
import { formatUnit } from '@domain/measurement/format-measurement';

export function formatUnitLabel(measurement: Measurement): string {
  return measurement.unit === null ? 'whole' : formatUnit(measurement);
}
