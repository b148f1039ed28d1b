/**
 * Returns every match of `pattern`, which must have the flag `g`. `matchAll` would copy the pattern
 * on each call, and a copy of a long pattern is compiled again.
 */
export function listMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
    if (match[0] === '') pattern.lastIndex += 1;
  }
  return matches;
}
