import type { ReactElement } from 'react';

import { TabHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Library" />
    </Screen>
  );
}
