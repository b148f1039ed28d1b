import { useDeferredValue, type ReactElement } from 'react';

import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import { getDisplayStep } from '@domain/recipe/display/display-step';
import type { Step } from '@domain/recipe/recipe-body';
import { StepCard } from '@presentation/components/recipe/step-card';
import { SectionHeading } from '@presentation/components/section-heading';

import { UnscaledStepNotice } from './unscaled-step-notice';

interface DirectionListProps {
  steps: readonly Step[];
  options: DisplayOptions;
}

function Direction({ step, options }: { step: Step; options: DisplayOptions }): ReactElement {
  const displayStep = getDisplayStep(step, options);
  return (
    <StepCard step={displayStep}>
      {displayStep.hasUnscaledAmount && <UnscaledStepNotice factor={options.factor} />}
    </StepCard>
  );
}

export function DirectionList({ steps, options }: DirectionListProps): ReactElement {
  // The steps are below the ingredients, so they render after those have painted.
  const deferredOptions = useDeferredValue(options, null);
  return (
    <>
      <SectionHeading title={`Directions · ${steps.length}`} />
      {deferredOptions &&
        steps.map((step) => <Direction key={step.id} step={step} options={deferredOptions} />)}
    </>
  );
}
