import type { ReactElement } from 'react';

import { formatFactor } from '@domain/recipe/display/scale-yield';
import { Notice } from '@presentation/components/notice';

export function UnscaledStepNotice({ factor }: { factor: number }): ReactElement {
  return (
    <Notice
      tone="info"
      message={`Amounts in this step are for the unscaled recipe. You're making ${formatFactor(factor)}.`}
    />
  );
}
