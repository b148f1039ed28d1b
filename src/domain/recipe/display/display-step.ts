import { findAmounts } from '@domain/measurement/find-amounts';

import type { Step } from '../recipe-body';
import { addTemperatures } from './add-temperatures';
import type { DisplayOptions } from './adjust-amount';

interface DisplayStep extends Step {
  /** True when the step states an amount while the ingredients are scaled. */
  hasUnscaledAmount: boolean;
}

/** A step keeps its wording; only temperatures gain a second scale. */
export function getDisplayStep(step: Step, { factor, units }: DisplayOptions): DisplayStep {
  return {
    ...(units === 'as-written' ? step : addTemperatures(step, units)),
    hasUnscaledAmount: factor !== 1 && findAmounts(step.text).length > 0,
  };
}
