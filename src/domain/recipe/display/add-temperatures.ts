import type { UnitSystem } from '@domain/diet/preferences';

import type { Step } from '../recipe-body';

type Scale = 'F' | 'C';

interface Temperature {
  start: number;
  end: number;
  /** One value, or both ends of a range. */
  values: number[];
  scale: Scale;
}

const VALUE = String.raw`(\d{2,3}(?:\.\d)?)`;
const VALUES = String.raw`(?<![\d.,−-])${VALUE}(?:(?:°(?:F(?=.{1,9}°F))?)?(?: ?[-–] ?| to | and )${VALUE})?`;
const DEGREE_SIGN = String.raw`( ?[°º˚]|[ -]?deg(?:rees?)?\b)?`;
const SCALE_NAME = String.raw`(?: ?(℉|℃|(?:f|fahrenheit|c|celsius)\b))?`;
const TEMPERATURE = new RegExp(VALUES + DEGREE_SIGN + SCALE_NAME, 'gi');

/** These words stand for the degree sign in "Bake at 350". */
const OVEN_LEAD_IN = /\b(?:oven (?:to|at)|(?:bake|roast) at) $/i;

/** No home oven reaches this in Celsius, so a higher "350 degrees" is Fahrenheit. */
const MIN_UNMARKED_FAHRENHEIT = 300;
/** Without a degree sign, a lower "12 c" is cups. */
const MIN_UNSIGNED_VALUE = 50;
const OVEN_DIALS = { F: { min: 250, step: 25 }, C: { min: 140, step: 10 } };
const OVEN_ROUNDING_STEP = 5;
/** Temperatures this few characters apart may be one setting: "200°C/180°C fan/400°F". */
const MAX_SETTING_GAP = 16;

function readScale(value: number, isInDegrees: boolean, scaleName?: string): Scale | null {
  if (scaleName === undefined) return isInDegrees && value >= MIN_UNMARKED_FAHRENHEIT ? 'F' : null;
  if (/^[f℉]/i.test(scaleName)) return 'F';
  return isInDegrees || scaleName === '℃' || value >= MIN_UNSIGNED_VALUE ? 'C' : null;
}

function findTemperatures(text: string): Temperature[] {
  return [...text.matchAll(TEMPERATURE)].flatMap((match) => {
    const [matchedText, lowText, highText, degreeSign, scaleName] = match;
    const isInDegrees = degreeSign !== undefined || OVEN_LEAD_IN.test(text.slice(0, match.index));
    const scale = readScale(Number(lowText), isInDegrees, scaleName);
    const values = (highText === undefined ? [lowText] : [lowText, highText]).map(Number);
    return scale
      ? { start: match.index, end: match.index + matchedText.length, values, scale }
      : [];
  });
}

/** Rounds an oven setting to 5 degrees, and a thermometer reading to 1. */
function convertValue(value: number, scale: Scale): number {
  const exact = scale === 'F' ? ((value - 32) * 5) / 9 : (value * 9) / 5 + 32;
  const { min, step } = OVEN_DIALS[scale];
  const roundingStep = value >= min && value % step === 0 ? OVEN_ROUNDING_STEP : 1;
  return Math.round(exact / roundingStep) * roundingStep;
}

function groupAdjacentTemperatures(temperatures: readonly Temperature[]): Temperature[][] {
  const groups: Temperature[][] = [];
  let previousEnd = -Infinity;
  for (const temperature of temperatures) {
    if (temperature.start - previousEnd > MAX_SETTING_GAP) groups.push([]);
    groups.at(-1)?.push(temperature);
    previousEnd = temperature.end;
  }
  return groups;
}

/** Adds the value in the scale of `system` beside each temperature that lacks it: "350°F (175°C)". */
export function addTemperatures(step: Step, system: UnitSystem): Step {
  const targetScale = system === 'metric' ? 'C' : 'F';
  const temperatures = groupAdjacentTemperatures(findTemperatures(step.text))
    .filter((group) => group.every(({ scale }) => scale !== targetScale))
    .flat();
  return temperatures.reduceRight((current, { end: offset, values, scale }) => {
    const addition = ` (${values.map((value) => convertValue(value, scale)).join('–')}°${targetScale})`;
    return {
      ...current,
      text: current.text.slice(0, offset) + addition + current.text.slice(offset),
      highlights: current.highlights.map(({ start, end }) => ({
        start: start >= offset ? start + addition.length : start,
        end: end > offset ? end + addition.length : end,
      })),
    };
  }, step);
}
