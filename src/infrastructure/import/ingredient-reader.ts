import type { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { IngredientReader } from '@application/services/import-services';

interface ModelLibrary {
  AppleFoundationModels: Pick<typeof AppleFoundationModels, 'generateText' | 'isAvailable'>;
}

const MIN_IOS_VERSION = 26;
const MAX_RESPONSE_TOKENS = 200;

const INSTRUCTIONS = [
  'Split one ingredient line of a recipe into its quantity, unit, name and note.',
  'Copy every word and number exactly as written into exactly one field.',
  'Never correct, convert or add anything. Use an empty string for a missing part.',
].join(' ');

const lineFieldsSchema = z
  .object({
    quantity: z.string().describe('The number or range that measures the food'),
    unit: z.string().describe('The unit of that number'),
    name: z.string().describe('The food'),
    note: z.string().describe('All remaining words'),
  })
  .meta({ title: 'IngredientLine' });

/** Metro treats an error during a lazy import as fatal, so this is checked before loading. */
function hasSystemModel(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) >= MIN_IOS_VERSION;
}

/** Uses Apple's on-device system model. The app bundles and downloads no model. */
export function createIngredientReader(loadLibrary: () => Promise<ModelLibrary>): IngredientReader {
  return {
    isAvailable: async () =>
      hasSystemModel() && (await loadLibrary()).AppleFoundationModels.isAvailable(),
    async splitLine(text) {
      const library = await loadLibrary();
      const parts = await library.AppleFoundationModels.generateText(
        [
          { role: 'system', content: INSTRUCTIONS },
          { role: 'user', content: text },
        ],
        { schema: z.toJSONSchema(lineFieldsSchema), maxTokens: MAX_RESPONSE_TOKENS },
      );
      const json = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
      return lineFieldsSchema.parse(JSON.parse(json));
    },
  };
}
