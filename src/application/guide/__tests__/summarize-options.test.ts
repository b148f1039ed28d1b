import { summarizeOptions } from '../summarize-options';

const PREFERENCES = { eatingStyle: 'none', avoid: ['nuts'], units: 'us' };
const createOption = (name, unsafeFor = []) => ({ name, unsafeFor });

describe('summarizeOptions', () => {
  it.each([
    { names: ['Capers'], expectedText: 'Capers' },
    { names: ['Capers', 'Miso', 'Olives', 'Nori'], expectedText: 'Capers · Miso · 2\u00a0more' },
    {
      names: ['Baking soda and cream of tartar', 'Yeast'],
      expectedText: 'Baking soda and cream of tartar · 1\u00a0more',
    },
  ])('returns "$expectedText"', ({ names, expectedText }) => {
    expect(
      summarizeOptions(
        names.map((name) => createOption(name)),
        PREFERENCES,
      ),
    ).toBe(expectedText);
  });

  it('omits a conflicting option', () => {
    const options = [createOption('Cashews', ['nuts']), createOption('Tofu', ['soy'])];
    expect(summarizeOptions(options, PREFERENCES)).toBe('Tofu');
  });

  it('says so when every option conflicts', () => {
    expect(summarizeOptions([createOption('Cashews', ['nuts'])], PREFERENCES)).toBe(
      'No swap for your diet',
    );
  });
});
