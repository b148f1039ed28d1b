import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import { getDisplayStep } from '@domain/recipe/display/display-step';
import { getLines, type RecipeBody, type Step } from '@domain/recipe/recipe-body';
import { AppText } from '@presentation/components/app-text';
import { Notice } from '@presentation/components/notice';
import { CautionCaption } from '@presentation/components/recipe/caution-caption';
import { StepText } from '@presentation/components/recipe/step-text';
import { UnscaledStepNotice } from '@presentation/screens/recipe/unscaled-step-notice';
import { useTheme } from '@presentation/theme/theme';
import { FONT_FAMILY } from '@presentation/theme/typography';

import { LineCard } from './line-card';

/** A longer step in large type would push its ingredients off the screen. */
const MAX_LARGE_TYPE_LENGTH = 160;

interface CookingStepProps {
  step: Step;
  body: RecipeBody;
  options: DisplayOptions;
}

export function CookingStep({ step, body, options }: CookingStepProps): ReactElement {
  const { isLargeText } = useTheme();
  const displayStep = getDisplayStep(step, options);
  const hasRoomForLargeType = !isLargeText && step.text.length <= MAX_LARGE_TYPE_LENGTH;
  const lines = getLines(body).filter((line) => step.lineIds.includes(line.id));
  return (
    <>
      <AppText role="heading" weight="bold" color="primary">
        Step {step.n} of {body.steps.length}
        {step.sectionTitle && ` · ${step.sectionTitle}`}
      </AppText>
      <StepText step={displayStep} style={hasRoomForLargeType ? styles.largeText : styles.text} />
      {step.originalTimeText !== null && (
        <AppText color="muted">Was {step.originalTimeText}</AppText>
      )}
      {step.flag !== null && <Notice tone="warning" message={step.flag} />}
      {step.caution !== null && <CautionCaption caution={step.caution} />}
      {displayStep.hasUnscaledAmount && <UnscaledStepNotice factor={options.factor} />}
      {lines.length > 0 && <LineCard title="For this step" lines={lines} options={options} />}
    </>
  );
}

const styles = StyleSheet.create({
  largeText: { fontFamily: FONT_FAMILY.semibold, fontSize: 26, lineHeight: 38 },
  text: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 30 },
});
