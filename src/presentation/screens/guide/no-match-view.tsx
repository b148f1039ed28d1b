import type { ReactElement } from 'react';

import { searchGuide } from '@domain/guide/search-guide';
import { formatCount } from '@domain/text/format-text';
import { useGuideStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { StateView } from '@presentation/components/state-view';

export interface GuideFilterProps {
  query: string;
  categoryId: string | null;
  onClearQuery: () => void;
  onClearCategory: () => void;
}

export function NoMatchView({
  query,
  categoryId,
  onClearQuery,
  onClearCategory,
}: GuideFilterProps): ReactElement {
  const index = useGuideStore((state) => state.index);
  const hiddenMatchCount = searchGuide(index, query, null).length;
  if (hiddenMatchCount === 0) {
    return (
      <StateView
        icon="search-outline"
        title="No match — try a simpler name"
        message="One word works best, like “cream” or “flour”."
      >
        <Button label="Browse the guide" onPress={onClearQuery} />
      </StateView>
    );
  }
  const category = index.guide.categories.find(({ id }) => id === categoryId);
  return (
    <StateView
      icon="funnel-outline"
      title={`Nothing in ${category?.name ?? 'this category'}`}
      message={`Other categories have ${formatCount(hiddenMatchCount, 'result')}.`}
    >
      <Button label="Search all categories" onPress={onClearCategory} />
    </StateView>
  );
}
