import { tokenizeText } from '@domain/guide/tokenize';
import type { Amount } from '@domain/measurement/amount';

import { narrowCandidates } from '../collections';
import type { CompiledRules } from '../rules/compile-rules';
import { isFunctionWord } from '../rules/function-words';
import { hasCommonPhrase } from '../rules/phrase-list';
import {
  agreesInNumber,
  findLastLines,
  hasSameTags,
  isListedBeside,
  isNamedInClause,
  isPlainVariety,
  offersVariety,
} from './compare-lines';
import { isDescriptive, isMixtureName } from './mention-syntax';
import type { AnalyzedGroup, AnalyzedLine, AnalyzedStep, Mention } from './recipe-analysis';

const RECENT_LINE_COUNT = 12;

type LineCriterion = (line: AnalyzedLine) => boolean;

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

export function listCertainLines(mentions: readonly Mention[]): AnalyzedLine[] {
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

/** The amount and the words that stand with the mention. */
function listWordingCriteria(mention: Mention): LineCriterion[] {
  const { sentence, amount, descriptorIndex, endIndex } = mention;
  const words = sentence.tokens.slice(descriptorIndex, endIndex);
  const criteria: LineCriterion[] = [];
  if (amount) criteria.push((line) => isWholeLineAmount(amount.amount, line));
  // "The egg mixture" holds whichever egg line was used last.
  if (isMixtureName(mention) && listNamedLines(mention).length > 0) {
    const lastLines = findLastLines(mention);
    criteria.push((line) => lastLines.includes(line));
  }
  if (words.length > 1) criteria.push((line) => words.every(({ key }) => line.tokenKeys.has(key)));
  return criteria;
}

function listGroupCriteria({ lines, sentence }: Mention, state: ReadingState): LineCriterion[] {
  if (lines.every(({ group }) => group === lines[0]?.group)) return [];
  const sentenceGroups = findGroups(sentence.mentions);
  return [
    ({ group }) => state.sectionKeys.some((key) => group.nameKeys.has(key)),
    ({ group }) => sentenceGroups.has(group),
    ({ group }) => state.stepGroups.has(group),
    ({ group }) => group === state.recentLines[0]?.group,
  ];
}

/** For a word that is no line's own name: "the cheese", "the cream". */
function listGenericCriteria(
  mention: Mention,
  state: ReadingState,
  rules: CompiledRules,
): LineCriterion[] {
  if (isDescriptive(mention, rules)) return [];
  const { servingCues } = rules.vocabulary;
  const isServing = hasCommonPhrase(mention.sentence.phrases, servingCues);
  return [
    // "Serve with the cheese" means the one that is "for serving".
    (line) => isServing && hasCommonPhrase(line.phrases, servingCues),
    // A step that adds "the cheese" means the one that no other step adds.
    (line) => !state.claimedLines.has(line) && line.line.qty !== null,
    // The "cream" of "sour cream, salt and cream" is another cream.
    (line) => !isNamedInClause(line, mention, rules),
  ];
}

function listCriteria(
  mention: Mention,
  state: ReadingState,
  rules: CompiledRules,
): LineCriterion[] {
  const wordingCriteria = listWordingCriteria(mention);
  const groupCriteria = listGroupCriteria(mention, state);
  const food = mention.match?.food;
  const isNamed: LineCriterion = ({ scan }) => scan.mainMatch?.food === food;
  const agrees: LineCriterion = (line) => isNamed(line) && agreesInNumber(line, mention, rules);
  const hasAgreeingLine = mention.lines.some(agrees);
  const hasRightNumber: LineCriterion = (line) =>
    !hasAgreeingLine || !isNamed(line) || agrees(line);
  if (mention.lines.every(isNamed)) return [...wordingCriteria, ...groupCriteria, hasRightNumber];

  wordingCriteria.push(({ scan }) => !scan.secondMatches.some((match) => match.food === food));
  if (!mention.lines.some(isNamed)) {
    return [
      (line) => !isListedBeside(line, mention),
      ...wordingCriteria,
      (line) => offersVariety(line, mention),
      ...groupCriteria,
      ...listGenericCriteria(mention, state, rules),
      (line) => isPlainVariety(line, mention, rules),
    ];
  }
  // "The butter" is not the peanut butter when another mention calls that by its name.
  const isPlausible: LineCriterion = (line) => isNamed(line) || !state.claimedLines.has(line);
  // "The eggs" may still be the yolks, which have the same tags, so the group decides first.
  return [
    ...wordingCriteria,
    (line) => isPlausible(line) || hasSameTags(line, mention),
    ...groupCriteria,
    isPlausible,
    hasRightNumber,
    ({ scan }) => scan.mainMatch !== null,
  ];
}

function narrowLines(mention: Mention, state: ReadingState, rules: CompiledRules): AnalyzedLine[] {
  if (mention.extent !== 'all')
    return narrowCandidates(mention.lines, listCriteria(mention, state, rules));
  const lines = narrowCandidates(mention.lines, listGroupCriteria(mention, state), 2);
  // After the yolks have gone in, "the eggs" are not the whites that a later step names.
  const isForLater = (line: AnalyzedLine): boolean =>
    line.line.unit === null && line.mentions.length === 0 && state.claimedLines.has(line);
  return lines.some(({ mentions }) => mentions.length > 0)
    ? lines.filter((line) => !isForLater(line))
    : lines;
}

/**
 * Where a mention may mean several lines, keeps those that its amount, its wording and its group
 * point to. Then records each mention on its lines.
 */
export function narrowMentions(steps: readonly AnalyzedStep[], rules: CompiledRules): void {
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
      if (mention.lines.length > 1) mention.lines = narrowLines(mention, state, rules);
      mention.lines.forEach((line) => line.mentions.push(mention));
    }
  });
}
