import type { ReactElement } from 'react';

import type { UnitSystem } from '@domain/diet/preferences';

import { SegmentedControl } from '../segmented-control';

const UNIT_SEGMENTS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;

interface UnitSystemControlProps {
  units: UnitSystem;
  onChange: (units: UnitSystem) => void;
}

export function UnitSystemControl({ units, onChange }: UnitSystemControlProps): ReactElement {
  return (
    <SegmentedControl label="Units" segments={UNIT_SEGMENTS} value={units} onChange={onChange} />
  );
}
