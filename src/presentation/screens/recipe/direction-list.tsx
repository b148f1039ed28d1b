import type { ReactElement } from 'react';

import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import { getDisplayStep } from '@domain/recipe/display/display-step';
import type { Step } from '@domain/recipe/recipe-body';
import { StepCard } from '@presentation/components/recipe/step-card';
import { SectionHeading } from '@presentation/components/section-heading';

import { UnscaledStepNotice } from './unscaled-step-notice';

export function DirectionList({
  steps,
  options,
}: {
  steps: readonly Step[];
  options: DisplayOptions;
}): ReactElement {
  return (
    <>
      <SectionHeading title={`Directions · ${steps.length}`} />
      {steps
        .map((step) => getDisplayStep(step, options))
        .map((step) => (
          <StepCard key={step.id} step={step}>
            {step.hasUnscaledAmount && <UnscaledStepNotice factor={options.factor} />}
          </StepCard>
        ))}
    </>
  );
}
