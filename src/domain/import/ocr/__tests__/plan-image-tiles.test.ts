import * as fc from 'fast-check';

import { planImageTiles } from '../plan-image-tiles';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const imageSize = fc.record({
  width: fc.integer({ min: 1, max: 9000 }),
  height: fc.integer({ min: 1, max: 40_000 }),
});

it.each([
  { size: { width: 800, height: 600 }, expectedSize: { width: 800, height: 600 } },
  { size: { width: 4032, height: 3024 }, expectedSize: { width: 2048, height: 1536 } },
  { size: { width: 1080, height: 2400 }, expectedSize: { width: 922, height: 2048 } },
])('reads $size whole at $expectedSize', ({ size, expectedSize }) => {
  expect(planImageTiles(size)).toEqual([
    { crop: { originX: 0, originY: 0, ...size }, outputSize: expectedSize },
  ]);
});

it('cuts a scrolling screenshot into tiles that keep its width', () => {
  const tiles = planImageTiles({ width: 1080, height: 4100 });
  expect(
    tiles.map(({ crop, outputSize }) => [crop.originY, crop.height, outputSize.width]),
  ).toEqual([
    [0, 1583, 1080],
    [1259, 1583, 1080],
    [2517, 1583, 1080],
  ]);
});

it('keeps every side within 2,048 px', () => {
  fc.assert(
    fc.property(imageSize, (size) => {
      const sides = planImageTiles(size).flatMap(({ outputSize }) => [
        outputSize.width,
        outputSize.height,
      ]);
      expect(Math.max(...sides)).toBeLessThanOrEqual(2048);
    }),
    PROPERTY_OPTIONS,
  );
});

it('covers the image with tiles that overlap by 300 px or more', () => {
  fc.assert(
    fc.property(imageSize, (size) => {
      let bottomY = 0;
      for (const { crop } of planImageTiles(size)) {
        expect(crop.originY).toBeLessThanOrEqual(Math.max(0, bottomY - 300));
        bottomY = crop.originY + crop.height;
      }
      expect(bottomY).toBe(size.height);
    }),
    PROPERTY_OPTIONS,
  );
});
