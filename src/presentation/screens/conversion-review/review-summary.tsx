import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { MIN_TOUCH_SIZE, PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

interface ReviewCountsProps {
  reviewed: RecipeBody;
  onShowNextItem: () => void;
}

/** The line counts. They stay above the list, so that the next open item is always one tap away. */
export function ReviewCounts({ reviewed, onShowNextItem }: ReviewCountsProps): ReactElement {
  const { isCompact } = useTheme();
  const reviewItemCount = countReviewItems(reviewed);
  const keptTags = getKeptTags(reviewed);
  return (
    <View style={styles.counts}>
      <Badge
        label={`${countLinesInState(reviewed, 'replaced')} replaced`}
        tone="primary"
        icon={isCompact ? undefined : 'swap-horizontal'}
      />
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
      <Badge label={`${countLinesInState(reviewed, 'unchanged')} unchanged`} />
    </View>
  );
}

interface ReviewIntroProps {
  title: string;
  reviewed: RecipeBody;
  preferences: Preferences;
}

export function ReviewIntro({ title, reviewed, preferences }: ReviewIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText variant="title">{getDisplayTitle(title)}</AppText>
      {isBodyUnchecked(reviewed) && (
        <Notice
          tone="warning"
          message="This recipe could not be checked: most of its ingredients aren't recognized. Spoonswap reads English only, so check every line yourself."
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

const styles = StyleSheet.create({
  counts: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.xs + 2,
    marginTop: -SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
  reviewButton: { justifyContent: 'center' },
  intro: { gap: SPACE.sm },
});
