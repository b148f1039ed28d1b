import { parseArgs } from 'node:util';

import { EATING_STYLES, type Preferences, preferencesSchema } from '@domain/diet/preferences';
import { AVOIDABLE_TAGS } from '@domain/diet/tags';

export interface ConvertOptions {
  preferences: Preferences;
  isJson: boolean;
  files: string[];
}

export const USAGE =
  'Usage: npm run --silent convert -- [--style vegan|vegetarian|pescatarian] [--avoid gluten,dairy] [--units us|metric] [--json] FILE...';

function parseChoice<Choice extends string>(
  option: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value.trim().toLowerCase());
  if (choice === undefined)
    throw new Error(`--${option}: unknown value "${value}"; expected one of ${choices.join(', ')}`);
  return choice;
}

/** Throws an error that names the option when `commandArguments` is invalid. */
export function parseOptions(commandArguments: string[]): ConvertOptions {
  const { values, positionals: files } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      style: { type: 'string', default: 'none' },
      avoid: { type: 'string', multiple: true, default: [] },
      units: { type: 'string', default: 'us' },
      json: { type: 'boolean', default: false },
    },
  });
  const preferences = {
    eatingStyle: parseChoice('style', values.style, EATING_STYLES),
    avoid: values.avoid
      .flatMap((list) => list.split(','))
      .filter(Boolean)
      .map((tag) => parseChoice('avoid', tag, AVOIDABLE_TAGS)),
    units: parseChoice('units', values.units, preferencesSchema.shape.units.options),
  };
  if (files.length === 0) throw new Error('expected at least one FILE');
  return { preferences, isJson: values.json, files };
}
