import { tokenizeText } from '@domain/guide/tokenize';
import type { Amount } from '@domain/measurement/amount';

import { narrowCandidates } from '../collections';
import { isFunctionWord } from '../rules/function-words';
import { isSubject } from './mention-syntax';
import type { AnalyzedGroup, AnalyzedLine, AnalyzedStep, Mention } from './recipe-analysis';
import { getAdjoiningKey } from './split-sentences';

const RECENT_LINE_COUNT = 12;

/** What is known at one point of the directions. */
interface ReadingState {
  sectionKeys: string[];
  stepGroups: ReadonlySet<AnalyzedGroup>;
  /** The lines of the last few mentions that could mean one line only, latest first. */
  recentLines: AnalyzedLine[];
  /** The lines that some mention calls by their own name. */
  claimedLines: ReadonlySet<AnalyzedLine>;
}

export function isWholeLineAmount(amount: Amount | undefined, { line }: AnalyzedLine): boolean {
  return [line, line.alternateAmount].some(
    (other) => !!amount && other?.qty === amount.qty && other.unit === amount.unit,
  );
}

function listCertainLines(mentions: readonly Mention[]): AnalyzedLine[] {
  return mentions.flatMap((mention) => (mention.lines.length === 1 ? mention.lines : []));
}

function listNamedLines({ lines, match }: Mention): AnalyzedLine[] {
  return lines.length === 1
    ? lines
    : lines.filter(({ scan }) => scan.mainMatch?.food === match?.food);
}

function findGroups(mentions: readonly Mention[]): ReadonlySet<AnalyzedGroup> {
  return new Set(listCertainLines(mentions).map((line) => line.group));
}

function narrowLines(mention: Mention, state: ReadingState): AnalyzedLine[] {
  const { sentence, match } = mention;
  const words = sentence.tokens.slice(mention.descriptorIndex, mention.endIndex);
  const sentenceGroups = findGroups(sentence.mentions);
  const isExact = (line: AnalyzedLine): boolean => line.scan.mainMatch?.food === match?.food;
  const isUnclaimed = (line: AnalyzedLine): boolean => !state.claimedLines.has(line);
  const hasExactLine = mention.lines.some(isExact);
  // "The egg mixture" holds whichever egg line was used last.
  const isMixture = getAdjoiningKey(sentence, mention.endIndex) === 'mixture';
  const mixtureLine = isMixture
    ? state.recentLines.find((line) => mention.lines.includes(line))
    : undefined;
  const groupTests = [
    (line: AnalyzedLine) => state.sectionKeys.some((key) => line.group.nameKeys.has(key)),
    (line: AnalyzedLine) => sentenceGroups.has(line.group),
    (line: AnalyzedLine) => state.stepGroups.has(line.group),
    (line: AnalyzedLine) => line.group === state.recentLines[0]?.group,
  ];
  const tests: ((line: AnalyzedLine) => boolean)[] = [
    (line) => isWholeLineAmount(mention.amount?.amount, line),
    (line) => line === mixtureLine,
    // "The butter" is not the peanut butter when another mention calls that by its name.
    (line) => isExact(line) || (hasExactLine && isUnclaimed(line)),
    (line) => !line.scan.secondMatches.some(({ food }) => food === match?.food),
    (line) => words.length > 1 && words.every((word) => line.tokenKeys.has(word.key)),
    ...groupTests,
    // A step that adds "the cheese" means the one that no other step adds.
    (line) => isUnclaimed(line) && line.line.qty !== null && !isSubject(mention),
  ];
  return mention.extent === 'all'
    ? narrowCandidates(mention.lines, groupTests, 2)
    : narrowCandidates(mention.lines, tests);
}

/**
 * Where a mention may mean several lines, keeps those that its amount, its wording and its group
 * point to. Then records each mention on its lines.
 */
export function narrowMentions(steps: readonly AnalyzedStep[]): void {
  const mentionsByStep = steps.map((step) => step.sentences.flatMap(({ mentions }) => mentions));
  const state: ReadingState = {
    sectionKeys: [],
    stepGroups: new Set(),
    recentLines: [],
    claimedLines: new Set(mentionsByStep.flat().flatMap(listNamedLines)),
  };
  mentionsByStep.forEach((mentions, stepIndex) => {
    const sectionTitle = steps[stepIndex]?.step.sectionTitle;
    if (sectionTitle) {
      const keys = tokenizeText(sectionTitle).map((token) => token.key);
      state.sectionKeys = keys.filter((key) => !isFunctionWord(key));
    }
    state.stepGroups = findGroups(mentions);
    for (const mention of mentions) {
      if (mention.lines.length === 1)
        state.recentLines = [...mention.lines, ...state.recentLines.slice(0, RECENT_LINE_COUNT)];
      if (mention.lines.length > 1) mention.lines = narrowLines(mention, state);
      mention.lines.forEach((line) => line.mentions.push(mention));
    }
  });
}
