import * as fc from 'fast-check';

import { summarizeImport } from '@test/fixtures/summarize-import';

import type { OcrPage } from '../ocr-page';
import { parseOcrPages } from '../parse-ocr-pages';
import { sortOcrLines } from '../sort-ocr-lines';

/** Sets `rows` in a fixed-width font. Two or more spaces separate the boxes of a row. */
function createPage(...rows: string[]): OcrPage {
  const lines = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      x: index * 10,
      y: 20 + rowIndex * 28,
      width: text.length * 10,
      height: 20,
    })),
  );
  return { width: 800, height: 40 + rows.length * 28, lines };
}

function readLines(...pages: OcrPage[]) {
  return summarizeImport(parseOcrPages(pages)).groups.flatMap((group) => group.lines);
}

function sortRows(...rows: string[]) {
  return sortOcrLines(createPage(...rows).lines)
    .flat()
    .map((line) => line.text);
}

describe('reading order', () => {
  it('reads three columns from left to right', () => {
    expect(sortRows('alpha   gamma   kappa', 'beta    delta   omega')).toEqual([
      'alpha',
      'beta',
      'gamma',
      'delta',
      'kappa',
      'omega',
    ]);
  });

  it('reads both columns of ingredients before the steps below them', () => {
    expect(
      sortRows('1 cup rice    1 tsp salt', '2 cups stock  50 g peas', 'Method', 'Boil it.'),
    ).toEqual(['1 cup rice', '2 cups stock', '1 tsp salt', '50 g peas', 'Method', 'Boil it.']);
  });

  it('joins an amount to the food on its right', () => {
    expect(sortRows('200 g    rice   Boil the rice.', '% tsp    salt   Season it.')).toEqual([
      '200 g rice',
      '% tsp salt',
      'Boil the rice.',
      'Season it.',
    ]);
  });

  it('joins an amount to the food on its left', () => {
    expect(sortRows('Rice   200 g   Boil the rice.', 'Salt   1 tsp   Season it.')).toEqual([
      'Rice 200 g',
      'Salt 1 tsp',
      'Boil the rice.',
      'Season it.',
    ]);
  });
});

describe('wrapped lines', () => {
  it.each([
    { rows: ['50 g roasted pea-', 'nuts'], expectedLine: '50 g roasted peanuts' },
    {
      rows: ['2 cups sifted all-', 'purpose flour'],
      expectedLine: '2 cups sifted all-purpose flour',
    },
    {
      rows: ['2 cups of any gluten-', 'free flour'],
      expectedLine: '2 cups of any gluten-free flour',
    },
    { rows: ['400 ml full-fat coconut', 'milk'], expectedLine: '400 ml full-fat coconut milk' },
  ])('joins $rows', ({ rows, expectedLine }) => {
    expect(readLines(createPage('1 tsp salt', ...rows))).toEqual(['1 tsp salt', expectedLine]);
  });

  it.each(['salt and pepper', 'butter, for the tin', 'peanuts, to serve'])(
    'keeps "%s" apart from the longest line',
    (row) => {
      expect(readLines(createPage('2 eggs', '200 g wholemeal spelt flour', row))).toEqual([
        '2 eggs',
        '200 g wholemeal spelt flour',
        row,
      ]);
    },
  );
});

describe('several images', () => {
  it('continues a step on the next page', () => {
    const pages = [
      createPage('1 cup rice', '2 cups water', 'Method', 'Boil the rice in'),
      createPage('the water until soft.'),
    ];
    expect(summarizeImport(parseOcrPages(pages)).steps).toEqual([
      'Boil the rice in the water until soft.',
    ]);
  });

  it('reads the same image once', () => {
    const page = createPage('1 cup rice', '2 cups water', '1 tsp salt');
    expect(readLines(page, page)).toEqual(['1 cup rice', '2 cups water', '1 tsp salt']);
  });

  it('keeps the lines that two groups share', () => {
    const firstPage = createPage(
      'For the cake',
      '2 large eggs',
      '100 g butter',
      '100 g sugar',
      'chopped walnuts',
    );
    const secondPage = createPage('For the icing', '100 g butter', '100 g sugar', '1 tsp vanilla');
    expect(readLines(firstPage, secondPage)).toEqual([
      '2 large eggs',
      '100 g butter',
      '100 g sugar',
      'chopped walnuts',
      '100 g butter',
      '100 g sugar',
      '1 tsp vanilla',
    ]);
  });

  it('drops a toolbar that each screenshot shows', () => {
    const pages = [
      createPage('1 cup rice', '2 cups water', ...Array(20).fill(''), 'Search    Profile'),
      createPage('1 tsp salt', '50 g peas', ...Array(20).fill(''), 'Search    Profile'),
    ];
    expect(readLines(...pages)).toEqual(['1 cup rice', '2 cups water', '1 tsp salt', '50 g peas']);
  });
});

it('keeps a first line that has a ratio like a time of day', () => {
  expect(readLines(createPage('500 ml brine, mixed 1:20', '2 cucumbers'))).toEqual([
    '500 ml brine, mixed 1:20',
    '2 cucumbers',
  ]);
});

describe('failures', () => {
  it.each([
    { content: 'no image', pages: [], expectedReason: 'no-text' },
    {
      content: 'only specks and a status bar',
      pages: [createPage('9:41      5G', '.   ~')],
      expectedReason: 'no-text',
    },
    {
      content: 'a letter',
      pages: [createPage('We are writing to say that your parcel is late.')],
      expectedReason: 'no-recipe',
    },
    {
      content: 'too much text',
      pages: [createPage(...Array(5000).fill('1 cup rice'))],
      expectedReason: 'text-too-long',
    },
  ])('reports $expectedReason for $content', ({ pages, expectedReason }) => {
    expect(parseOcrPages(pages)).toEqual({ isOk: false, reason: expectedReason });
  });

  it('does not throw for any boxes', () => {
    const size = fc.nat(600);
    const text = fc.oneof(
      fc.constantFrom('1 cup rice', '2', 'Method', 'Boil the ri-', '9:41'),
      fc.string({ unit: 'binary' }),
    );
    const line = fc.record({ text, x: size, y: size, width: size, height: fc.nat(60) });
    const page = fc.record({
      width: size,
      height: size,
      lines: fc.array(line, { maxLength: 30, size: 'max' }),
    });
    fc.assert(
      fc.property(fc.array(page, { maxLength: 3 }), (pages) => {
        expect(() => parseOcrPages(pages)).not.toThrow();
      }),
      { seed: 13, numRuns: 200 },
    );
  });
});
