import { setImmediate as flushPromises } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceWakeLock } from '../device-wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function trackActiveTags() {
  const activeTags = new Set<string | undefined>();
  jest
    .mocked(activateKeepAwakeAsync)
    .mockImplementation((tag) => Promise.resolve().then(() => void activeTags.add(tag)));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  return activeTags;
}

it('releases a lock whose activation was still pending', async () => {
  const activeTags = trackActiveTags();
  const releaseLock = deviceWakeLock.acquireLock();
  releaseLock();
  await flushPromises();
  expect(activeTags.size).toBe(0);
});

it('keeps a second lock when the first is released', async () => {
  const activeTags = trackActiveTags();
  const releaseFirstLock = deviceWakeLock.acquireLock();
  deviceWakeLock.acquireLock();
  releaseFirstLock();
  await flushPromises();
  expect(activeTags.size).toBe(1);
});
