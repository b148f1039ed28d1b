import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasRestrictions, type Preferences } from '@domain/diet/preferences';
import { getDisplayTitle } from '@domain/recipe/recipe';
import type { RecipeBody } from '@domain/recipe/recipe-body';
import {
  countLinesInState,
  countReviewItems,
  getKeptTags,
  isBodyUnchecked,
} from '@domain/recipe/review-status';
import { formatList } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { Badge } from '@presentation/components/badge';
import { Notice } from '@presentation/components/notice';
import { Touchable } from '@presentation/components/touchable';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

/** Makes a badge as high as a touch target. */
const COUNTS_PADDING = 10;

interface ReviewCountsProps {
  reviewed: RecipeBody;
  onShowNextItem: () => void;
}

/** The line counts. They stay above the list, so that the next open item is always one tap away. */
export function ReviewCounts({ reviewed, onShowNextItem }: ReviewCountsProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const replacedCount = countLinesInState(reviewed, 'replaced');
  const unchangedCount = countLinesInState(reviewed, 'unchanged');
  const reviewItemCount = countReviewItems(reviewed);
  const keptTags = getKeptTags(reviewed);
  return (
    <View style={styles.counts}>
      {replacedCount > 0 && (
        <Badge
          label={`${replacedCount} replaced`}
          tone="primary"
          icon={isCompact ? undefined : 'swap-horizontal'}
        />
      )}
      {reviewItemCount > 0 && (
        <Touchable
          aria-label={`${reviewItemCount} to review`}
          accessibilityHint="Shows the next item to review"
          onPress={onShowNextItem}
          style={styles.reviewButton}
        >
          <Badge
            label={`${reviewItemCount} to review`}
            tone="warning"
            icon={isCompact ? undefined : 'alert-circle'}
          />
        </Touchable>
      )}
      {keptTags.length > 0 && (
        <Badge label={`Contains ${formatList(keptTags)}`} tone="warning" icon="alert-circle" />
      )}
      {unchangedCount > 0 && (
        <Badge label={`${unchangedCount} unchanged`} style={styles.unchangedBadge} />
      )}
    </View>
  );
}

interface ReviewIntroProps {
  title: string;
  reviewed: RecipeBody;
  preferences: Preferences;
}

export function ReviewIntro({ title, reviewed, preferences }: ReviewIntroProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <AppText variant="title">{getDisplayTitle(title)}</AppText>
      {isBodyUnchecked(reviewed) && (
        <Notice
          tone="warning"
          message="This recipe couldn't be checked: most of its ingredients aren't recognized. Spoonswap reads English only, so check every line yourself."
        />
      )}
      {!hasRestrictions(preferences) && (
        <Notice
          tone="info"
          message="No diet or allergy is set, so nothing was checked. Tap an ingredient to swap it, or set your diet above."
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    marginTop: -SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: COUNTS_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unchangedBadge: { backgroundColor: colors.surface },
  reviewButton: { marginVertical: -COUNTS_PADDING, paddingVertical: COUNTS_PADDING },
  intro: { gap: SPACE.sm },
}));
