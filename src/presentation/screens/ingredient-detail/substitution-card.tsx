import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDietFit } from '@application/guide/describe-options';
import type { OptionChoice } from '@domain/conversion/list-options';
import { describeConflict } from '@domain/diet/describe-diet';
import type { Preferences } from '@domain/diet/preferences';
import type { GuideIngredient } from '@domain/guide/guide-schema';
import { AppText } from '@presentation/components/app-text';
import { Badge } from '@presentation/components/badge';
import { Card } from '@presentation/components/card';
import { Notice } from '@presentation/components/notice';
import { SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { ComponentTable } from './component-table';
import { OptionNotes } from './option-notes';
import { OptionTags } from './option-tags';

interface SubstitutionCardProps {
  ingredient: GuideIngredient;
  choice: OptionChoice;
  preferences: Preferences;
}

export function SubstitutionCard({
  ingredient,
  choice,
  preferences,
}: SubstitutionCardProps): ReactElement {
  const styles = useStyles();
  const { option, components, basisLabel, conflictTags, unsuitableReason } = choice;
  const fit = getDietFit(choice, preferences);
  const isDimmed = fit === 'conflict';
  return (
    <Card
      role="group"
      aria-label={option.name}
      style={[styles.card, isDimmed && styles.dimmedCard]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          color={isDimmed ? 'muted' : 'text'}
          style={styles.name}
        >
          {option.name}
        </AppText>
        {fit === 'fits' && <Badge label="Fits your diet" tone="primary" icon="checkmark" />}
        {fit === 'caution' && <Badge label="Check the label" tone="warning" icon="alert-circle" />}
        {fit === 'conflict' && (
          <Badge label={describeConflict(conflictTags, preferences)} tone="danger" icon="close" />
        )}
      </View>
      <ComponentTable components={components} basisLabel={basisLabel} isDimmed={isDimmed} />
      {!isDimmed && unsuitableReason !== null && (
        <Notice tone="warning" message={unsuitableReason} />
      )}
      <OptionNotes option={option} isDimmed={isDimmed} />
      <OptionTags ingredient={ingredient} option={option} isDimmed={isDimmed} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACE.sm + 2 },
  dimmedCard: { backgroundColor: colors.background },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs + 2 },
  name: { flexGrow: 1, flexShrink: 1 },
}));
