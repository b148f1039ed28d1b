import { formatRecipeText } from '@domain/recipe/format-recipe-text';

import { convertFile } from './convert-file';
import { type ConvertOptions, parseOptions, USAGE } from './parse-options';

type Output = Pick<Console, 'log' | 'error'>;

const EXIT_CODES = { success: 0, fileFailed: 1, invalidOptions: 2 };

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function formatFile(file: string, { preferences, isJson }: ConvertOptions): string {
  const converted = convertFile(file, preferences);
  if (!isJson)
    return `${formatRecipeText({ ...converted, editedBody: null, prefsUsed: preferences })}\n`;
  const { title, original, reviewed, importDurationMs, conversionDurationMs } = converted;
  return JSON.stringify({
    file,
    title,
    original,
    reviewed,
    importDurationMs,
    conversionDurationMs,
  });
}

function printFiles(options: ConvertOptions, output: Output): number {
  let exitCode = EXIT_CODES.success;
  for (const file of options.files) {
    try {
      output.log(formatFile(file, options));
    } catch (error) {
      exitCode = EXIT_CODES.fileFailed;
      if (options.isJson) output.log(JSON.stringify({ file, error: getErrorMessage(error) }));
      else output.error(`${file}: ${getErrorMessage(error)}`);
    }
  }
  return exitCode;
}

/** Runs the command and returns its exit code. A file that fails does not stop the others. */
export function runConvert(commandArguments: string[], output: Output): number {
  try {
    return printFiles(parseOptions(commandArguments), output);
  } catch (error) {
    output.error(`${getErrorMessage(error)}\n${USAGE}`);
    return EXIT_CODES.invalidOptions;
  }
}
