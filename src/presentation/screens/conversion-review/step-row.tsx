import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { StepChoice } from '@domain/conversion/update-overrides';
import type { StepOverride } from '@domain/recipe/overrides';
import type { Step } from '@domain/recipe/recipe-body';
import { Badge } from '@presentation/components/badge';
import { IconButton } from '@presentation/components/icon-button';
import { StepCard } from '@presentation/components/recipe/step-card';
import { TextButton } from '@presentation/components/text-button';
import { SPACE } from '@presentation/theme/metrics';

import { useChangeFade } from './use-change-fade';

interface StepRowProps {
  step: Step;
  override: StepOverride | undefined;
  onEdit: (step: Step) => void;
  onChoose: (step: Step, choice: StepChoice | null) => void;
}

/** Returns the label of `override` while `step` shows its effect, since a stale one is ignored. */
function getOverrideLabel(step: Step, override: StepOverride | undefined): string | null {
  if (override?.kind === 'edit') return override.text === step.text ? 'Edited by you' : null;
  return override && step.flag === null ? 'Checked by you' : null;
}

export function StepRow({ step, override, onEdit, onChoose }: StepRowProps): ReactElement {
  const opacity = useChangeFade(step.id, `${step.text}${step.flag}`);
  const overrideLabel = getOverrideLabel(step, override);
  return (
    <Animated.View style={[styles.row, { opacity }]}>
      <StepCard
        step={step}
        cornerButton={
          <IconButton
            icon="create-outline"
            label={`Edit step ${step.n}`}
            variant="plain"
            onPress={() => onEdit(step)}
          />
        }
      >
        {step.flag !== null && (
          <TextButton
            label="Mark as checked"
            accessibilityLabel={`Mark step ${step.n} as checked`}
            icon="checkmark"
            onPress={() => onChoose(step, { kind: 'check' })}
            style={styles.lastButton}
          />
        )}
        {overrideLabel !== null && (
          <View style={[styles.overrideRow, styles.lastButton]}>
            <Badge label={overrideLabel} icon="checkmark" />
            <TextButton
              label="Undo"
              accessibilityLabel={`Undo your change to step ${step.n}`}
              onPress={() => onChoose(step, null)}
            />
          </View>
        )}
      </StepCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.sm + 2 },
  lastButton: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
  overrideRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
