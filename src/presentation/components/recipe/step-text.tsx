import { Fragment, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { Step } from '@domain/recipe/recipe-body';
import { createThemedStyles } from '@presentation/theme/theme';
import { TABULAR_DIGITS } from '@presentation/theme/typography';

import { AppText, TextSpan } from '../app-text';

interface StepTextProps {
  step: Pick<Step, 'text' | 'highlights'>;
  style?: StyleProp<TextStyle>;
}

/** A step's text with its changed ranges highlighted. The ranges are sorted and do not overlap. */
export function StepText({ step: { text, highlights }, style }: StepTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText style={[styles.text, style]}>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <TextSpan weight="bold" color="primary" style={styles.highlight}>
            {text.slice(start, end)}
          </TextSpan>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { ...TABULAR_DIGITS, lineHeight: 23 },
  highlight: { backgroundColor: colors.primarySoft },
}));
