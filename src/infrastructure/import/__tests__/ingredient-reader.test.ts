import { Platform } from 'react-native';

import { createIngredientReader } from '../ingredient-reader';

function createLibraryLoader({ isAvailable = true, responseText = '' } = {}) {
  return jest.fn(async () => ({
    AppleFoundationModels: {
      isAvailable: () => isAvailable,
      generateText: async () => [{ type: 'text' as const, text: responseText }],
    },
  }));
}

function setPlatform(name: 'android' | 'ios', version: number | string) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 36],
  ['ios', '18.6'],
] as const)('does not load the library on %s %s', async (name, version) => {
  setPlatform(name, version);
  const loadLibrary = createLibraryLoader();

  expect(await createIngredientReader(loadLibrary).isAvailable()).toBe(false);
  expect(loadLibrary).not.toHaveBeenCalled();
});

it.each([true, false])("reports the system's availability of %s on iOS 26", async (isAvailable) => {
  setPlatform('ios', '26.1');

  expect(await createIngredientReader(createLibraryLoader({ isAvailable })).isAvailable()).toBe(
    isAvailable,
  );
});

it("reads the fields from the model's JSON", async () => {
  const responseText = '{"name": "limes", "quantity": "2", "note": "", "unit": ""}';

  expect(
    await createIngredientReader(createLibraryLoader({ responseText })).splitLine('limes 2'),
  ).toEqual({ quantity: '2', unit: '', name: 'limes', note: '' });
});

it.each(['{"name": "lim', '{"name": "limes"}'])(
  'rejects the incomplete response %s',
  async (responseText) => {
    await expect(
      createIngredientReader(createLibraryLoader({ responseText })).splitLine('limes 2'),
    ).rejects.toThrow();
  },
);
