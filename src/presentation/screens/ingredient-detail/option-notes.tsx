import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCaution } from '@domain/conversion/detection/detect-conflicts';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { AppText, TextSpan } from '@presentation/components/app-text';
import { CautionCaption } from '@presentation/components/recipe/caution-caption';
import { StepNumber } from '@presentation/components/recipe/step-number';
import { SPACE } from '@presentation/theme/metrics';

interface OptionNotesProps {
  option: SubstitutionOption;
  isDimmed: boolean;
}

/** An option's preparation steps, trade-offs, limits and brand-dependent tags. */
export function OptionNotes({ option, isDimmed }: OptionNotesProps): ReactElement {
  const color = isDimmed ? 'muted' : 'text';
  const notes = [
    { title: 'Trade-offs', text: option.tradeoffs },
    { title: 'Limits', text: option.limits },
  ];
  return (
    <>
      {option.prep.map((text, index) => (
        <View key={index} accessible style={styles.step}>
          <StepNumber number={index + 1} />
          <AppText variant="compact" color={color} style={styles.stepText}>
            {text}
          </AppText>
        </View>
      ))}
      {notes.map(({ title, text }) => (
        <AppText key={title} variant="caption" color="muted">
          <TextSpan weight="bold" color={color}>
            {title}:
          </TextSpan>
          {` ${text}`}
        </AppText>
      ))}
      {option.possibleTags.length > 0 && (
        <CautionCaption caution={formatCaution(option.possibleTags)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + 2 },
  stepText: { flex: 1 },
});
