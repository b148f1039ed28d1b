import { createStep } from '@domain/recipe/recipe-body';

import { findNextReviewIndex, listReviewRows } from '../review-rows';

const rows = listReviewRows({
  groups: [],
  steps: [
    createStep({ id: 'first', n: 1, text: 'Mix.', flag: 'Check this.' }),
    createStep({ id: 'second', n: 2, text: 'Rest.' }),
    createStep({ id: 'third', n: 3, text: 'Bake.', flag: 'Check this.' }),
  ],
});

it.each([
  { previousIndex: -1, expectedKey: 'first' },
  { previousIndex: 1, expectedKey: 'third' },
  { previousIndex: 3, expectedKey: 'first' },
])(
  'finds the open item "$expectedKey" after index $previousIndex',
  ({ previousIndex, expectedKey }) => {
    expect(rows[findNextReviewIndex(rows, previousIndex)].key).toBe(expectedKey);
  },
);
