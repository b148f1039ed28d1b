import { createFakeServices } from '@test/fakes/services';

import { createPreferencesStore } from '../preferences-store';

it('takes the default units from the locale', () => {
  const store = createPreferencesStore(
    createFakeServices({ locale: { getUnitSystem: () => 'metric' } }),
  );
  expect(store.getState().preferences.units).toBe('metric');
});

it('loads the preferences that an earlier run stored', async () => {
  const services = createFakeServices();
  const preferences = { eatingStyle: 'vegan', avoid: ['nuts'], units: 'metric' };
  await createPreferencesStore(services).getState().setPreferences(preferences);

  const store = createPreferencesStore(services);
  await store.getState().loadPreferences();

  expect(store.getState()).toMatchObject({ preferences, hasChosenDiet: true });
});

it('does not count a change of units as a choice of diet', async () => {
  const store = createPreferencesStore(createFakeServices());
  await store.getState().setUnits('metric');
  expect(store.getState().hasChosenDiet).toBe(false);
});
