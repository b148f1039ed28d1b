import { getBundledGuideIndex } from '@domain/guide/bundled-guide';

import { listBestRoleIds, listOptionRoles } from '../role-filters';

const index = getBundledGuideIndex();
const flour = index.ingredientsById.get('all-purpose-flour');

it('offers no filter for a role that conversion always flags', () => {
  expect(listOptionRoles(flour, index).map((role) => role.id)).toEqual([
    'batter',
    'yeast-dough',
    'pastry',
    'thickener',
    'dusting',
    'coating',
  ]);
});

it('does not recommend an option for a role that conversion always flags', () => {
  const option = { roles: ['stretched-dough', 'pastry'] };
  expect(listBestRoleIds(option, flour, index)).toEqual(['pastry']);
});

it('recommends an option for its first three roles only', () => {
  const option = { roles: ['coating', 'batter', 'pastry', 'dusting'] };
  expect(listBestRoleIds(option, flour, index)).toEqual(['coating', 'batter', 'pastry']);
});
