import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import { getDisplayLine } from '@domain/recipe/display/display-line';
import type { Line } from '@domain/recipe/recipe-body';
import { capitalizeText, formatList } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { Notice } from '@presentation/components/notice';
import { CautionCaption } from '@presentation/components/recipe/caution-caption';
import { IngredientText } from '@presentation/components/recipe/ingredient-text';
import { SPACE } from '@presentation/theme/metrics';

interface LineDetailsProps {
  line: Line;
  options: DisplayOptions;
  isChecked?: boolean;
  isLarge?: boolean;
}

/** What to use for one line, what it replaces, and each warning that it carries. */
export function LineDetails({
  line,
  options,
  isChecked = false,
  isLarge = false,
}: LineDetailsProps): ReactElement {
  const { source, replacements, unscaledAmounts } = getDisplayLine(line, options);
  const isReplaced = line.state === 'replaced';
  const isKept = line.state === 'unchanged' && line.remainingTags.length > 0;
  const warning = isKept ? line.caution : line.reviewReason;
  const sourceText = `${source.amountText} ${source.descriptionText}`.trim();
  return (
    <View style={styles.details}>
      {(isReplaced ? replacements : [source]).map((parts, index) => (
        <IngredientText
          key={index}
          {...parts}
          color={isChecked ? 'muted' : 'text'}
          {...(isReplaced && !isChecked && { amountColor: 'primary' })}
          style={[isLarge && styles.largeText, isChecked && styles.checkedText]}
        />
      ))}
      {line.basisLabel !== null && (
        <AppText variant="caption" weight="semibold">
          {capitalizeText(line.basisLabel)}
        </AppText>
      )}
      {isReplaced && (
        <AppText variant="caption" color="muted">
          {replacements.length > 0 ? 'Instead of' : 'Leave out'} {sourceText}
        </AppText>
      )}
      {unscaledAmounts.length > 0 && (
        <CautionCaption caution={`Not scaled: ${formatList(unscaledAmounts)}`} />
      )}
      {warning !== null && (
        <View style={styles.warning}>
          <Notice tone="warning" message={isKept ? warning : `Needs review. ${warning}`} />
        </View>
      )}
      {line.caution !== null && !isKept && <CautionCaption caution={line.caution} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 1, paddingTop: 1 },
  largeText: { fontSize: 17, lineHeight: 25 },
  checkedText: { textDecorationLine: 'line-through' },
  warning: { paddingVertical: SPACE.xs },
});
