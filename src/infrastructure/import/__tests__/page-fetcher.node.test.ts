import axios from 'axios';

import { pageFetcher } from '../page-fetcher';

/** Starts a request that is never answered, and returns what was passed to axios. */
function startRequest() {
  const getSpy = jest.spyOn(axios, 'get').mockReturnValue(new Promise(() => undefined));
  void pageFetcher.fetchPage('https://slow.example/', new AbortController().signal);
  return getSpy.mock.lastCall?.[1];
}

jest.useFakeTimers();

it.each([
  { elapsedMs: 14_999, isExpectedAborted: false },
  { elapsedMs: 15_000, isExpectedAborted: true },
])('has aborted after $elapsedMs ms: $isExpectedAborted', ({ elapsedMs, isExpectedAborted }) => {
  const config = startRequest();

  jest.advanceTimersByTime(elapsedMs);

  expect(config?.signal?.aborted).toBe(isExpectedAborted);
});

it('turns off cookies, which React Native sends by default', () => {
  expect(startRequest()?.withCredentials).toBe(false);
});
