import { isDeepStrictEqual } from 'node:util';

export interface CheckResult {
  name: string;
  actual: unknown;
  expected: unknown;
}

export function hasPassed({ actual, expected }: CheckResult): boolean {
  return isDeepStrictEqual(actual, expected);
}

/** Prints one line per result, and sets the exit code to 1 when any failed. */
export function reportResults(results: readonly CheckResult[]): void {
  for (const result of results) {
    const { name, actual, expected } = result;
    const difference = `expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`;
    console.log(hasPassed(result) ? `ok    ${name}` : `FAIL  ${name}: ${difference}`);
  }
  if (!results.every(hasPassed)) process.exitCode = 1;
}
