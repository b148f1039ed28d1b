import { z } from 'zod';

import { parseMergedFiles } from '../parse-merged-files';

const schema = z.strictObject({
  items: z.array(z.string()).optional(),
  groups: z.record(z.string(), z.array(z.string())).optional(),
  sets: z.record(z.string(), z.string()).optional(),
});

function parseTexts(...texts: string[]) {
  const errors: string[] = [];
  const files = texts.map((text, index) => ({ path: `${index + 1}.yaml`, text }));
  const value = parseMergedFiles(files, 'root', schema, (path, message) =>
    errors.push(`${path}: ${message}`),
  );
  return { value, errors };
}

it('concatenates a list that two files share', () => {
  expect(parseTexts('items: [a]', 'items: [b]').value).toEqual({ items: ['a', 'b'] });
});

it('merges a mapping that two files share', () => {
  expect(parseTexts('sets: { a: x }', 'sets: { b: y }').value).toEqual({
    sets: { a: 'x', b: 'y' },
  });
});

it('concatenates a nested list that two files share', () => {
  expect(parseTexts('groups: { a: [x] }', 'groups: { a: [y] }').value).toEqual({
    groups: { a: ['x', 'y'] },
  });
});

it('reports an entry that two files define', () => {
  expect(parseTexts('sets: { a: x }', 'sets: { a: y }').errors).toEqual([
    '2.yaml: key "sets.a" is also in 1.yaml',
  ]);
});

it('reports an invalid item under its own file', () => {
  expect(parseTexts('items: [a]', 'items: [1]').errors).toEqual([
    expect.stringMatching(/^2\.yaml: items/),
  ]);
});

it("expands a reference to another file's phrase list", () => {
  const { value } = parseTexts(
    'sets: { a: "$herbs, salt" }',
    'phraseLists: { herbs: "dill, mint" }',
  );
  expect(value).toEqual({ sets: { a: 'dill, mint, salt' } });
});

it('reports a reference to an undefined phrase list', () => {
  expect(parseTexts('items: [$herbs]').errors).toEqual([
    '1.yaml: "$herbs" has no entry in phraseLists',
  ]);
});
