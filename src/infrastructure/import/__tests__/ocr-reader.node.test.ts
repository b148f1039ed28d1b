import { createOcrReader } from '../ocr-reader';

const EGG_LINE = {
  text: '2 eggs',
  boundingBox: { x: 10, y: 20, width: 90, height: 30 },
  elements: [],
};

function recognizeLines(recognizeText: jest.Mock) {
  return createOcrReader(async () => ({ recognizeText })).recognizeLines('file:///tile.jpg');
}

function recognizeBlocks(...blockLines: object[][]) {
  return recognizeLines(
    jest.fn().mockResolvedValue({ blocks: blockLines.map((lines) => ({ lines })) }),
  );
}

it('returns the lines of every block with their boxes', async () => {
  expect(await recognizeBlocks([EGG_LINE], [{ ...EGG_LINE, text: 'Whisk.' }])).toEqual({
    isOk: true,
    value: [
      { text: '2 eggs', x: 10, y: 20, width: 90, height: 30 },
      { text: 'Whisk.', x: 10, y: 20, width: 90, height: 30 },
    ],
  });
});

it.each([
  { platform: 'iOS', blockLines: [[]] },
  { platform: 'Android', blockLines: [] },
])('returns no lines for a blank image on $platform', async ({ blockLines }) => {
  expect(await recognizeBlocks(...blockLines)).toEqual({ isOk: true, value: [] });
});

it('places a line without a box under the previous line', async () => {
  expect(await recognizeBlocks([EGG_LINE, { text: '1 lime', boundingBox: {} }])).toMatchObject({
    value: [{ text: '2 eggs' }, { text: '1 lime', x: 10, y: 50 }],
  });
});

it('reports a rejection as a failed recognition', async () => {
  expect(await recognizeLines(jest.fn().mockRejectedValue({ code: 'IMAGE_LOAD_FAILED' }))).toEqual({
    isOk: false,
    reason: 'recognition-failed',
  });
});
