import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatCaution } from '@domain/conversion/detection/detect-conflicts';
import type { OptionChoice } from '@domain/conversion/list-options';
import { describeConflict } from '@domain/diet/describe-diet';
import type { Preferences } from '@domain/diet/preferences';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { formatList } from '@domain/text/format-text';
import { AppText, TextSpan } from '@presentation/components/app-text';
import { Badge } from '@presentation/components/badge';
import { CautionCaption } from '@presentation/components/recipe/caution-caption';
import { Touchable } from '@presentation/components/touchable';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

interface OptionCardProps {
  choice: OptionChoice;
  preferences: Preferences;
  isChosen: boolean;
  onPress: () => void;
}

export function OptionCard({
  choice,
  preferences,
  isChosen,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const { option, components, basisLabel, conflictTags, cautionTags, unsuitableReason } = choice;
  const hasConflict = conflictTags.length > 0;
  const textColor = hasConflict ? 'muted' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={hasConflict}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosenCard, hasConflict && styles.dimmedCard]}
    >
      <View style={styles.header}>
        <AppText variant="heading" color={textColor} style={styles.name}>
          {option.name}
        </AppText>
        {hasConflict && (
          <Badge label={describeConflict(conflictTags, preferences)} tone="danger" icon="close" />
        )}
        {!hasConflict && option.unsafeFor.length > 0 && (
          <Badge label={`Contains ${formatList(option.unsafeFor)}`} />
        )}
        {isChosen && <Badge label="Chosen" tone="primary" icon="checkmark" />}
      </View>
      <AppText variant="compact" color={textColor}>
        {components.map((component, index) => (
          <Fragment key={index}>
            {index > 0 && ' + '}
            <TextSpan weight="bold" color={hasConflict ? 'muted' : 'primary'}>
              {formatMeasurement(component)}
            </TextSpan>
            {component.qty === null ? component.name : ` ${component.name}`}
          </Fragment>
        ))}
        {basisLabel !== null && <TextSpan color="muted">{` ${basisLabel}`}</TextSpan>}
      </AppText>
      <AppText variant="caption" color="muted">
        {option.tradeoffs}
      </AppText>
      {!hasConflict && unsuitableReason !== null && (
        <AppText variant="caption" weight="semibold" color="warning">
          {unsuitableReason}
        </AppText>
      )}
      {!hasConflict && cautionTags.length > 0 && (
        <CautionCaption caution={formatCaution(cautionTags)} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.xs,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosenCard: { padding: 13, borderWidth: 2, borderColor: colors.primary },
  dimmedCard: { backgroundColor: colors.background },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs + 2 },
  name: { flexGrow: 1, flexShrink: 1 },
}));
