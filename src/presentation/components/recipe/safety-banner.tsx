import type { ReactElement } from 'react';

import { SAFETY_MESSAGE } from '@domain/recipe/review-status';

import { Notice } from '../notice';

export function SafetyBanner(): ReactElement {
  return <Notice tone="info" message={SAFETY_MESSAGE} />;
}
