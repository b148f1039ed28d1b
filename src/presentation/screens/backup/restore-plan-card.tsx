import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RestorePlan } from '@domain/library/plan-restore';
import { summarizeNames } from '@domain/library/summarize-names';
import { getDisplayTitle } from '@domain/recipe/recipe';
import { formatCount } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import type { IconName } from '@presentation/components/icon';
import { IconTile } from '@presentation/components/tile';
import type { Tone } from '@presentation/theme/colors';
import { SPACE } from '@presentation/theme/metrics';

export function RestorePlanCard({ plan }: { plan: RestorePlan }): ReactElement {
  const { recipes, folders, existingRecipeCount } = plan;
  return (
    <Card style={styles.card}>
      {recipes.length > 0 && (
        <PlanRow
          icon="book-outline"
          title={formatCount(recipes.length, 'new recipe')}
          detail={summarizeNames(recipes.map(({ title }) => getDisplayTitle(title)))}
        />
      )}
      {folders.length > 0 && (
        <PlanRow
          icon="folder-outline"
          title={formatCount(folders.length, 'new folder')}
          detail={summarizeNames(folders.map(({ name }) => name))}
        />
      )}
      {existingRecipeCount > 0 && (
        <PlanRow
          icon="checkmark-done"
          tone="neutral"
          title={`${formatCount(existingRecipeCount, 'recipe')} skipped`}
          detail="Already in your Library"
        />
      )}
    </Card>
  );
}

interface PlanRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

function PlanRow({ icon, tone = 'primary', title, detail }: PlanRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="muted" numberOfLines={3}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
