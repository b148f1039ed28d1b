import { readFileSync } from 'node:fs';

import { getLines } from '@domain/recipe/recipe-body';
import { summarizeImport } from '@test/fixtures/summarize-import';

import type { OcrLine, OcrPage } from '../ocr-page';
import { parseOcrPages } from '../parse-ocr-pages';

function readFixture(fileName: string) {
  return JSON.parse(readFileSync(`test/fixtures/ocr/${fileName}`, 'utf8'));
}

describe.each([
  'cookbook-page',
  'rotated-photo',
  'recipe-card',
  'fraction-card',
  'magazine-page',
  'overlapping-screenshots',
  'long-screenshot',
])('%s', (name) => {
  it.each([
    { order: "the recognizer's order", sortLines: (lines: OcrLine[]) => lines },
    {
      order: 'the iOS order, across columns',
      sortLines: (lines: OcrLine[]) => lines.sort((left, right) => left.y - right.y),
    },
    { order: 'reverse order', sortLines: (lines: OcrLine[]) => lines.reverse() },
  ])('gives the recipe from lines in $order', ({ sortLines }) => {
    const pages = readFixture(`${name}.boxes.json`).map((page: OcrPage) => ({
      ...page,
      lines: sortLines(page.lines),
    }));
    expect(summarizeImport(parseOcrPages(pages))).toEqual(readFixture(`${name}.expected.json`));
  });
});

it.each([
  {
    name: 'fraction-card',
    expectedLines: [
      '1% cups rolled oats',
      '%4 cup brown sugar',
      '% cup melted butter',
      'Y% tsp salt',
    ],
  },
  { name: 'rotated-photo', expectedLines: ['408 butter, Plus a little more for theldishy'] },
  { name: 'long-screenshot', expectedLines: ['5 tosp smooth or crunchy unsalted peanut butter'] },
  { name: 'recipe-card', expectedLines: [] },
])('marks only the misread lines of $name as unsure', ({ name, expectedLines }) => {
  const result = parseOcrPages(readFixture(`${name}.boxes.json`));
  const unsureLines =
    result.isOk && getLines(result.value.body).filter((line) => line.parseWarning);
  expect(unsureLines).toMatchObject(expectedLines.map((raw) => ({ raw })));
});
