import { findStrictestStyle } from '../describe-options';

describe('findStrictestStyle', () => {
  it.each([
    { unsafeFor: ['soy'], possibleTags: [], expectedStyle: 'vegan' },
    { unsafeFor: ['honey'], possibleTags: [], expectedStyle: 'vegetarian' },
    { unsafeFor: [], possibleTags: ['dairy'], expectedStyle: 'vegetarian' },
    { unsafeFor: ['dairy'], possibleTags: ['fish'], expectedStyle: 'pescatarian' },
    { unsafeFor: [], possibleTags: ['meat'], expectedStyle: null },
  ])(
    'returns $expectedStyle for $unsafeFor and possibly $possibleTags',
    ({ expectedStyle, ...option }) => {
      expect(findStrictestStyle(option)).toBe(expectedStyle);
    },
  );
});
