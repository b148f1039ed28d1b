import type { RecipeBody } from '@domain/recipe/recipe-body';

import type { SectionLine } from './assign-sections';
import { isPossiblePartHeading } from './heading-patterns';
import { countWords } from './sentence-patterns';

const MAX_UNQUESTIONED_WORD_COUNT = 5;

function findWarning(line: SectionLine, nextLine: SectionLine | undefined): string | null {
  const { section, marker, kind, text } = line;
  if (section !== 'ingredients' || marker === 'bullet') return null;
  if (
    kind === 'instruction' ||
    (kind === 'prose' && countWords(text) > MAX_UNQUESTIONED_WORD_COUNT)
  )
    return 'Is this an ingredient?';
  const isAboveList =
    nextLine?.marker === 'bullet' ||
    (line.isBlockStart && nextLine?.isBlockStart === false && isPossiblePartHeading(text));
  const isApart = line.isBlockStart && !line.isListItem && nextLine?.kind === 'instruction';
  const hasHeadingLayout = kind === 'subheading' || kind === 'doubtful-food';
  return hasHeadingLayout || (kind === 'phrase' && (isAboveList || isApart))
    ? 'Is this an ingredient or a heading?'
    : null;
}

/** Sets `parseWarning` on the lines that were kept as ingredients only because they might be. */
export function warnDoubtfulLines(body: RecipeBody, lines: readonly SectionLine[]): RecipeBody {
  const warningsByText = new Map<string, string>();
  for (const [index, line] of lines.entries()) {
    const warning = findWarning(line, lines[index + 1]);
    if (warning) warningsByText.set(line.text, warning);
  }
  const groups = body.groups.map((group) => ({
    ...group,
    lines: group.lines.map((line) => ({
      ...line,
      parseWarning: warningsByText.get(line.raw) ?? line.parseWarning,
    })),
  }));
  return { ...body, groups };
}
