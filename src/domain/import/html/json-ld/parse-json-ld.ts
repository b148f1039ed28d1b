import { decodeHTML } from 'entities/decode';
import { jsonrepair } from 'jsonrepair';

/** jsonrepair is far slower than `JSON.parse`, and no recipe's data is longer than this. */
const MAX_REPAIR_LENGTH = 100_000;
/** Its time grows faster than the square of the number of quotes that delimit nothing. */
const MAX_STRAY_QUOTE_COUNT = 40;
const STRAY_QUOTE = /[^\s[{,:\\] ?"(?!\s{0,80}[,:\]}])/g;
const CONTROL_CHARACTERS = /[\0-\x1f]/g;

/** Each takes the text of a script and returns JSON, in order of cost. */
const REPAIRS: ((text: string) => string)[] = [
  (text) => text,
  (text) => (text.includes('"') ? text : decodeHTML(text)),
  (text) => (canRepairQuickly(text) ? jsonrepair(text) : text),
  (text) => text.replace(CONTROL_CHARACTERS, ' '),
];

/** Parses a JSON-LD script, repairing common faults. Returns null when it is beyond repair. */
export function parseJsonLd(scriptText: string): unknown {
  const jsonText = trimToJson(scriptText);
  for (const repairText of REPAIRS) {
    try {
      return JSON.parse(repairText(jsonText));
    } catch {
      // A syntax error, or nesting deeper than the call stack: try the next repair.
    }
  }
  return null;
}

function canRepairQuickly(text: string): boolean {
  return (
    text.length <= MAX_REPAIR_LENGTH &&
    (text.match(STRAY_QUOTE) ?? []).length <= MAX_STRAY_QUOTE_COUNT
  );
}

/** Removes what surrounds the value: CDATA and comment markers, a final semicolon. */
function trimToJson(scriptText: string): string {
  const text = scriptText.replace('<![CDATA[', '').replace(']]>', '');
  const endIndex = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1;
  return text.slice(Math.max(0, text.search(/[[{]/)), endIndex);
}
