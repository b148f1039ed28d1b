import { readQuantity } from '@domain/measurement/parse-quantity';
import { formatCount } from '@domain/text/format-text';

import type { Sentence } from '../analysis/recipe-analysis';
import type { CompiledRules } from '../rules/compile-rules';
import type { TextRange } from './apply-edits';

interface Duration extends TextRange {
  minMinutes: number;
  /** Equal to `minMinutes` unless the text gives a range. */
  maxMinutes: number;
}

const TIME_UNIT = /^ ?(min(?:ute)?|h(?:ou)?r)s?\b/i;
/** The "1 hour and " of "1 hour and 10 minutes". */
const WHOLE_HOURS = /^(\d) ?h(?:ou)?rs?,? (?:and )?/i;
const TIME_UNIT_KEYS = new Set(['min', 'minute', 'hr', 'hour']);
/** The words before a time within the cooking time: "covering it after 50 minutes". */
const CHECKPOINT_OPENING = /\b(?:after|every|first|last|final)(?: about)? $/i;
const RANGE_SEPARATOR = /^,? ?(?:-|–|—|to|up to) ?$/;
const MINUTES_PER_HOUR = 60;
/** Longer times are stated in hours. */
const MAX_PLAIN_MINUTES = 90;

/** Joins the two ends of "50 minutes to 1 hour". */
function joinRanges(durations: readonly Duration[], stepText: string): Duration[] {
  const ranges: Duration[] = [];
  for (const duration of durations) {
    const previous = ranges.at(-1);
    if (previous && RANGE_SEPARATOR.test(stepText.slice(previous.end, duration.start))) {
      ranges[ranges.length - 1] = {
        ...previous,
        end: duration.end,
        maxMinutes: duration.maxMinutes,
      };
    } else {
      ranges.push(duration);
    }
  }
  return ranges;
}

/** Reads the time in one unit that starts exactly at `start`. */
function readSimpleDuration(text: string, start: number): Duration | null {
  const match = readQuantity(text, start);
  const [unitText, unit = ''] = (match && TIME_UNIT.exec(text.slice(match.end))) ?? [];
  if (!match || !unitText) return null;
  const { qty, qtyMax } = match.quantity;
  const factor = /^h/i.test(unit) ? MINUTES_PER_HOUR : 1;
  return {
    start,
    end: match.end + unitText.length,
    minMinutes: Math.round(qty * factor),
    maxMinutes: Math.round((qtyMax ?? qty) * factor),
  };
}

function readDuration(text: string, start: number): Duration | null {
  const [hourText, hours] = WHOLE_HOURS.exec(text.slice(start)) ?? [];
  const rest = hourText && readSimpleDuration(text, start + hourText.length);
  if (!rest) return readSimpleDuration(text, start);
  const minutes = Number(hours) * MINUTES_PER_HOUR;
  return {
    start,
    end: rest.end,
    minMinutes: minutes + rest.minMinutes,
    maxMinutes: minutes + rest.maxMinutes,
  };
}

/** Finds the times before any verb such as "cool" or "proof". */
export function findCookingTimes(sentence: Sentence, { vocabulary }: CompiledRules): Duration[] {
  const { stepText, tokens } = sentence;
  if (!tokens.some(({ key }) => TIME_UNIT_KEYS.has(key))) return [];
  const durations: Duration[] = [];
  for (const { key, start } of tokens) {
    if (vocabulary.waitingVerbs.has(key)) break;
    const duration = start >= (durations.at(-1)?.end ?? 0) && readDuration(stepText, start);
    if (duration) durations.push(duration);
  }
  return joinRanges(durations, stepText).filter(
    ({ start }) => !CHECKPOINT_OPENING.test(stepText.slice(sentence.start, start)),
  );
}

export function formatDuration(minMinutes: number, maxMinutes = minMinutes): string {
  if (minMinutes !== maxMinutes) {
    return minMinutes <= MAX_PLAIN_MINUTES
      ? `${minMinutes}–${maxMinutes} minutes`
      : `${formatDuration(minMinutes)} to ${formatDuration(maxMinutes)}`;
  }
  if (minMinutes <= MAX_PLAIN_MINUTES) return formatCount(minMinutes, 'minute');
  const hourText = formatCount(Math.floor(minMinutes / MINUTES_PER_HOUR), 'hour');
  const remainder = minMinutes % MINUTES_PER_HOUR;
  return remainder === 0 ? hourText : `${hourText} ${formatCount(remainder, 'minute')}`;
}
