import type { PropsWithChildren, ReactElement } from 'react';

import { describeCurrentConflicts } from '@domain/library/describe-current-conflicts';
import type { Recipe } from '@domain/recipe/recipe';
import type { RecipeVersion } from '@domain/recipe/recipe-version';
import { useGuideStore, usePreferencesStore } from '@presentation/app/app-context';
import { Notice } from '@presentation/components/notice';

interface CurrentConflictNoticeProps extends PropsWithChildren {
  recipe: Recipe;
  version: RecipeVersion;
}

/** Says where today's preferences conflict with a frozen recipe. `children` are its actions. */
export function CurrentConflictNotice({
  recipe,
  version,
  children,
}: CurrentConflictNoticeProps): ReactElement | null {
  const preferences = usePreferencesStore((state) => state.preferences);
  const index = useGuideStore((state) => state.index);
  const conflicts = describeCurrentConflicts(recipe, version, preferences, index);
  if (!conflicts) return null;
  const heading = conflicts.hasConflict
    ? "Doesn't fit your current preferences."
    : 'Check labels for your current preferences.';
  return (
    <Notice
      tone={conflicts.hasConflict ? 'danger' : 'warning'}
      message={`${heading} ${conflicts.message}`}
    >
      {children}
    </Notice>
  );
}
