import { getSourceLink } from '../source-link';

it('names a link by its host', () => {
  expect(getSourceLink('https://www.example.com/cake?page=2')).toEqual({
    url: 'https://www.example.com/cake?page=2',
    host: 'example.com',
  });
});

it.each([null, 'page 12 of the blue binder', 'javascript:alert(1)', 'file:///recipes.txt'])(
  'has no link for %s',
  (sourceUrl) => {
    expect(getSourceLink(sourceUrl)).toBeNull();
  },
);
