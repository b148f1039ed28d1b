import * as fc from 'fast-check';

import { normalizeLink } from '../normalize-link';

it.each([
  'https://cook.example/soup',
  'http://cook.example/soup',
  'http://cook.example:80/soup',
  'cook.example/soup',
  '//cook.example/soup',
  ' \n https://cook.example/soup\u00a0',
  'Https://Cook.Example/soup',
  'Try this tonight: https://cook.example/soup, it is quick.',
  'Have you seen cook.example/soup?',
  'Soup:https://cook.example/soup',
  '(see https://cook.example/soup).',
  '“https://cook.example/soup”',
  '<https://cook.example/soup>',
  '[Soup](https://cook.example/soup)',
  'Soup | Other.example https://cook.example/soup',
])('finds the link in %j', (text) => {
  expect(normalizeLink(text)).toEqual({ isOk: true, value: 'https://cook.example/soup' });
});

it.each([
  'https://cook.example/Soup?Serves=4&from=https://other.example/#card',
  'https://cook.example/wiki/Scone_(bread)',
  'https://cook.example:8443/crème-brûlée',
])('keeps %s as it is', (url) => {
  expect(normalizeLink(url)).toEqual({ isOk: true, value: url });
});

it.each([
  'ftp://cook.example/soup',
  'file:///recipes/soup.html',
  'javascript:void(0)',
  'data:text/html,soup',
  'mailto:me@cook.example',
])('refuses the scheme of %s', (text) => {
  expect(normalizeLink(text)).toEqual({ isOk: false, reason: 'unsupported-scheme' });
});

it.each([
  '',
  'tomato soup',
  '1.5 cups',
  'me@cook.example',
  'https://',
  'https://name:secret@cook.example/',
])('finds no link in %j', (text) => {
  expect(normalizeLink(text)).toEqual({ isOk: false, reason: 'no-link' });
});

it('returns only HTTPS URLs without spaces for any text', () => {
  const unit = fc.oneof(
    fc.constantFrom('http://', 'ftp://', 'a.example', '/', ' ', ')'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(unit), (parts) => {
      const result = normalizeLink(parts.join(''));
      expect(result.isOk ? result.value : result.reason).toMatch(
        /^(?:https:\/\/\S+|no-link|unsupported-scheme)$/,
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
