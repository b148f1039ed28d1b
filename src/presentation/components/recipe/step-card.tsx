import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Step } from '@domain/recipe/recipe-body';
import { SPACE } from '@presentation/theme/metrics';

import { AppText } from '../app-text';
import { Badge } from '../badge';
import { Card } from '../card';
import { Notice } from '../notice';
import { CautionCaption } from './caution-caption';
import { StepNumber } from './step-number';
import { StepText } from './step-text';

interface StepCardProps extends PropsWithChildren {
  step: Step;
  /** An icon button in the card's top corner. */
  cornerButton?: ReactElement;
}

/** One numbered step with its section title, highlights and flag. `children` go below the text. */
export function StepCard({ step, cornerButton, children }: StepCardProps): ReactElement {
  return (
    <View style={styles.section}>
      {step.sectionTitle ? (
        <AppText role="heading" weight="bold">
          {step.sectionTitle}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        <StepNumber number={step.n} />
        <View style={styles.content}>
          <View style={styles.row}>
            <StepText step={step} style={styles.text} />
            {cornerButton && <View style={styles.corner}>{cornerButton}</View>}
          </View>
          {step.isInserted && (
            <View style={styles.row}>
              <Badge label="New step" tone="primary" icon="add" />
            </View>
          )}
          {step.originalTimeText !== null && (
            <AppText variant="caption" color="muted">
              Was {step.originalTimeText}
            </AppText>
          )}
          {step.flag !== null && <Notice tone="warning" message={step.flag} />}
          {step.caution !== null && <CautionCaption caution={step.caution} />}
          {children}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  card: { flexDirection: 'row', gap: SPACE.md },
  content: { flex: 1, gap: SPACE.sm, paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
  corner: { marginVertical: -10, marginRight: -12 },
});
