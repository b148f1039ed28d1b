/** Returns undefined when `text` is not JSON, so that a schema rejects it like any wrong value. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
