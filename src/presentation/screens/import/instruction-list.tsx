import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { StepNumber } from '@presentation/components/recipe/step-number';
import { SectionHeading } from '@presentation/components/section-heading';
import { SPACE } from '@presentation/theme/metrics';

interface InstructionListProps {
  title: string;
  instructions: readonly string[];
}

export function InstructionList({ title, instructions }: InstructionListProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <Card style={styles.card}>
        {instructions.map((instruction, index) => (
          <View key={instruction} accessible style={styles.row}>
            <StepNumber number={index + 1} />
            <AppText style={styles.text}>{instruction}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, paddingTop: 2 },
});
