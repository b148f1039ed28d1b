import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findStrictestStyle } from '@application/guide/describe-options';
import { listBestRoleIds } from '@application/guide/role-filters';
import { getRoleLabel } from '@domain/conversion/list-options';
import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';
import { capitalizeText, formatList } from '@domain/text/format-text';
import { useGuideStore } from '@presentation/app/app-context';
import { Badge } from '@presentation/components/badge';
import { SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

interface OptionTagsProps {
  ingredient: GuideIngredient;
  option: SubstitutionOption;
  isDimmed: boolean;
}

/** An option's eating style, allergens and roles. */
export function OptionTags({ ingredient, option, isDimmed }: OptionTagsProps): ReactElement {
  const styles = useStyles();
  const index = useGuideStore((state) => state.index);
  const eatingStyle = findStrictestStyle(option);
  const labels = [
    ...(eatingStyle ? [capitalizeText(eatingStyle)] : []),
    ...(option.unsafeFor.length > 0 ? [`Contains ${formatList(option.unsafeFor)}`] : []),
    ...listBestRoleIds(option, ingredient, index).map((roleId) =>
      getRoleLabel(ingredient, roleId, index),
    ),
  ];
  return (
    <View style={styles.tags}>
      {labels.map((label) => (
        <Badge key={label} label={label} style={isDimmed && styles.dimmedTag} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs + 2 },
  dimmedTag: { borderWidth: 1, borderColor: colors.border },
}));
