import type { IngredientReader } from '@application/services/import-services';
import type { ImportedRecipe } from '@domain/import/imported-recipe';
import { applyLineReading } from '@domain/import/reader/apply-line-reading';
import { getLines, type Line } from '@domain/recipe/recipe-body';

/** For all lines of one recipe together. */
const READER_TIMEOUT_MS = 4000;

/** Returns the lines that `reader` finished before its first error or the timeout. */
async function readLines(lines: Line[], reader: IngredientReader): Promise<Map<string, Line>> {
  const linesById = new Map<string, Line>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), READER_TIMEOUT_MS);
  });

  function awaitOrNull<Value>(request: Promise<Value>): Promise<Value | null> {
    return Promise.race([request.catch(() => null), timeout]);
  }

  const isAvailable = await awaitOrNull(reader.isAvailable());
  for (const line of isAvailable ? lines : []) {
    const fields = await awaitOrNull(reader.splitLine(line.raw));
    if (fields === null) break;
    linesById.set(line.id, applyLineReading(line, fields));
  }
  clearTimeout(timer);
  return linesById;
}

/** Lets the phone's language model split the lines that have a `parseWarning`. It never rejects. */
export async function refineUnsureLines(
  recipe: ImportedRecipe,
  reader: IngredientReader,
): Promise<ImportedRecipe> {
  const unsureLines = getLines(recipe.body).filter((line) => line.parseWarning !== null);
  if (unsureLines.length === 0) return recipe;
  const linesById = await readLines(unsureLines, reader);
  const groups = recipe.body.groups.map((group) => ({
    ...group,
    lines: group.lines.map((line) => linesById.get(line.id) ?? line),
  }));
  return { ...recipe, body: { ...recipe.body, groups } };
}
