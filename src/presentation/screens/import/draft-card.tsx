import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getDisplayTitle } from '@domain/recipe/recipe';
import { useDraftStore, useServices } from '@presentation/app/app-context';
import { Card } from '@presentation/components/card';
import { ListRow } from '@presentation/components/list-row';
import { EmojiTile } from '@presentation/components/tile';

import { formatAge } from './format-age';
import { useOnReturn } from './use-on-return';

export function DraftCard(): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const draft = useDraftStore((state) => state.draft);
  const [currentDate, setCurrentDate] = useState(clock.getCurrentDate);
  useOnReturn(() => setCurrentDate(clock.getCurrentDate()));

  if (!draft?.hasUnsavedChanges) return null;
  const ageMs = currentDate.getTime() - Date.parse(draft.updatedAt);
  return (
    <Card isPadded={false}>
      <ListRow
        title="Continue your draft"
        subtitle={`${getDisplayTitle(draft.title)} · edited ${formatAge(ageMs)}`}
        subtitleLineCount={3}
        leading={<EmojiTile emoji="📝" color="yellow" />}
        onPress={() => navigation.navigate('ImportReview')}
      />
    </Card>
  );
}
