import { createAlphabeticalRows } from '../guide-rows';

const createRows = (...names) => createAlphabeticalRows(names.map((name) => ({ id: name, name })));

describe('createAlphabeticalRows', () => {
  it('files an accented initial under its letter and a digit under #', () => {
    const texts = createRows('00 flour', 'Eggs', 'Époisses').map((row) => row.title ?? row.key);
    expect(texts).toEqual(['#', '00 flour', 'E', 'Eggs', 'Époisses']);
  });

  it('marks the first and last row of each section', () => {
    expect(createRows('Agar', 'Apples', 'Basil')).toMatchObject([
      { title: 'A' },
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { title: 'B' },
      { isFirst: true, isLast: true },
    ]);
  });
});
