import { routeShare, type IncomingShare } from '../route-share';

const RECIPE_URL = 'https://cook.example/flapjacks';
const RECIPE_TEXT =
  'Flapjacks\n\n250 g oats\n125 g butter\n3 tbsp syrup\n\nMelt, stir and bake for 20 minutes.';
const IMAGE_URIS = ['file:///first.png', 'file:///second.png'];

function routeFields(fields: Partial<IncomingShare>) {
  return routeShare({ text: null, imageUris: [], pageHtml: null, ...fields });
}

it.each([
  RECIPE_URL,
  'cook.example/flapjacks',
  `Flapjacks\n${RECIPE_URL}`,
  `3 Ingredient Flapjacks - ready in 30 minutes ${RECIPE_URL}`,
  `Flapjacks\n12 bars\n5 stars from 80 cooks\n${RECIPE_URL}`,
])('routes %j as a link', (text) => {
  expect(routeFields({ text })).toEqual({ kind: 'link', url: RECIPE_URL, pageHtml: null });
});

it('routes a link with a preview image as a link', () => {
  expect(routeFields({ text: RECIPE_URL, imageUris: IMAGE_URIS })?.kind).toBe('link');
});

it('passes on the page that the browser sent', () => {
  expect(routeFields({ text: RECIPE_URL, pageHtml: '<h1>Flapjacks</h1>' })).toEqual({
    kind: 'link',
    url: RECIPE_URL,
    pageHtml: '<h1>Flapjacks</h1>',
  });
});

it.each([
  { content: 'a whole recipe that contains a link', text: `${RECIPE_TEXT}\n\nFrom ${RECIPE_URL}` },
  {
    content: 'a recipe without units that contains a link',
    text: `Ingredients\n2 eggs\nbutter\nsalt\n\nMethod\nFry the eggs.\n${RECIPE_URL}`,
  },
  { content: 'sentences with no space between them', text: 'Melt the butter.Stir in the oats' },
])('routes $content as text', ({ text }) => {
  expect(routeFields({ text })).toEqual({ kind: 'text', text });
});

it('routes a whole recipe with a photo as text', () => {
  expect(routeFields({ text: RECIPE_TEXT, imageUris: IMAGE_URIS })?.kind).toBe('text');
});

it.each([null, 'Look at this'])('routes images with the caption %j as images', (text) => {
  expect(routeFields({ text, imageUris: IMAGE_URIS })).toEqual({
    kind: 'images',
    imageUris: IMAGE_URIS,
  });
});

it.each([null, '', ' \n'])('ignores a share whose only content is %j', (text) => {
  expect(routeFields({ text })).toBeNull();
});
