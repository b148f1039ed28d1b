import { NUMBER_PATTERN } from '@domain/measurement/parse-number';
import { parseQuantity } from '@domain/measurement/parse-quantity';
import { formatCount } from '@domain/text/format-text';

import type { Sentence } from '../analysis/recipe-analysis';
import type { CompiledRules } from '../rules/compile-rules';
import { listMatches } from '../rules/list-matches';
import type { TextRange } from './apply-edits';

interface Duration extends TextRange {
  minMinutes: number;
  /** Equal to `minMinutes` unless the text gives a range. */
  maxMinutes: number;
}

const QUANTITY = `(?:${NUMBER_PATTERN})(?: ?(?:-|–|—|to|or) ?(?:${NUMBER_PATTERN}))?`;
const WHOLE_HOURS = '(?:(\\d) ?h(?:ou)?rs?,? (?:and )?)?';
const DURATION = new RegExp(
  `(?<![\\w/.])${WHOLE_HOURS}(${QUANTITY}) ?(min(?:ute)?|h(?:ou)?r)s?\\b`,
  'gi',
);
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

/** Finds the times before any verb such as "cool" or "proof". */
export function findCookingTimes(sentence: Sentence, { vocabulary }: CompiledRules): Duration[] {
  const { stepText, start, tokens } = sentence;
  const end = tokens.find(({ key }) => vocabulary.waitingVerbs.has(key))?.start ?? sentence.end;
  const durations = listMatches(stepText.slice(start, end), DURATION).flatMap((match) => {
    const [text, wholeHours = '0', quantityText = '', unit = ''] = match;
    const quantity = parseQuantity(quantityText);
    const isCheckpoint = CHECKPOINT_OPENING.test(stepText.slice(start, start + match.index));
    if (!quantity || isCheckpoint) return [];
    const factor = /^h/i.test(unit) ? MINUTES_PER_HOUR : 1;
    const baseMinutes = Number(wholeHours) * MINUTES_PER_HOUR;
    return {
      start: start + match.index,
      end: start + match.index + text.length,
      minMinutes: baseMinutes + Math.round(quantity.qty * factor),
      maxMinutes: baseMinutes + Math.round((quantity.qtyMax ?? quantity.qty) * factor),
    };
  });
  return joinRanges(durations, stepText);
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
