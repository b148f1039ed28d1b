import type { GuideIndex } from '@domain/guide/guide-index';
import { tokenizeText, type Token } from '@domain/guide/tokenize';
import type { Group, Line, RecipeBody, Step } from '@domain/recipe/recipe-body';

import { scanLine, type LineScan } from '../detection/detect-conflicts';
import { getCompiledRules, type CompiledRules } from '../rules/compile-rules';
import { collectPhrases, mergePhraseSets, type PhraseSet } from '../rules/phrase-list';
import { isCookware, isHeading, isNote, isToolName } from './classify-line';
import { isBareHeading } from './detect-bare-heading';
import { findMentions } from './find-mentions';
import { findUnknownFoods } from './find-unknown-foods';
import { createLineLookup } from './line-lookup';
import { narrowMentions } from './narrow-mentions';
import { readHeadings } from './read-headings';
import type { AnalyzedLine, AnalyzedStep, MentionScope, RecipeAnalysis } from './recipe-analysis';
import { splitSentences } from './split-sentences';

const EMPTY_SCAN: LineScan = {
  matches: [],
  mainMatch: null,
  secondMatches: [],
  alternatives: [],
  isRecognized: true,
};

function collectKeys(tokens: readonly Token[]): PhraseSet {
  return new Set(tokens.map((token) => token.key));
}

function scanFoods(line: Line, tokens: readonly Token[], index: GuideIndex): LineScan {
  const rules = getCompiledRules(index);
  if (isHeading(line, tokens, rules) || isNote(line, tokens, rules)) return EMPTY_SCAN;
  if (isToolName(tokens, rules)) return EMPTY_SCAN;
  const scan = scanLine(line, index, tokens);
  return isCookware(scan, tokens, rules) ? EMPTY_SCAN : scan;
}

function analyzeGroup(
  { name, lines }: Group,
  index: GuideIndex,
  rules: CompiledRules,
): AnalyzedLine[] {
  const { collector } = rules;
  const nameTokens = tokenizeText(name);
  const tokenizedLines = lines.map((line) => {
    const tokens = tokenizeText(line.raw);
    return { line, tokens, phrases: collectPhrases(tokens, collector) };
  });
  const group = {
    nameKeys: collectKeys(nameTokens),
    namePhrases: collectPhrases(nameTokens, collector),
    linePhrases: mergePhraseSets(tokenizedLines.map(({ phrases }) => phrases)),
  };
  const groupLines = tokenizedLines.map(({ line, tokens, phrases }): AnalyzedLine => {
    const scan = scanFoods(line, tokens, index);
    const ingredient = index.ingredientsById.get(scan.mainMatch?.food.ingredientId ?? '') ?? null;
    const tokenKeys = collectKeys(tokens);
    return { line, scan, ingredient, group, tokens, tokenKeys, phrases, mentions: [] };
  });
  return groupLines.map((source) =>
    isBareHeading(source, groupLines, rules)
      ? { ...source, scan: EMPTY_SCAN, ingredient: null, headingScan: source.scan }
      : source,
  );
}

export function analyzeStep(step: Step, stepIndex: number, scope: MentionScope): AnalyzedStep {
  const sentences = splitSentences(step.text, stepIndex, scope.rules.collector);
  for (const sentence of sentences) {
    sentence.mentions = findMentions(sentence, scope);
    sentence.unknownFoods = findUnknownFoods(sentence, scope);
  }
  return { step, sentences, phrases: mergePhraseSets(sentences.map(({ phrases }) => phrases)) };
}

/**
 * Identifies each line's food and links the lines to the words of the directions that mean them.
 */
export function analyzeRecipe(body: RecipeBody, title: string, index: GuideIndex): RecipeAnalysis {
  const rules = getCompiledRules(index);
  const lines = body.groups.flatMap((group) => analyzeGroup(group, index, rules));
  const titleTokens = tokenizeText(title);
  const scope = {
    index,
    rules,
    lookup: createLineLookup(lines, index),
    ...readHeadings(titleTokens, body, lines, index),
    directionsText: body.steps.map(({ text }) => text.toLowerCase()).join('\n'),
  };
  const steps = body.steps.map((step, stepIndex) => analyzeStep(step, stepIndex, scope));
  narrowMentions(steps, rules);
  return {
    lines,
    steps,
    scope,
    titlePhrases: collectPhrases(titleTokens, rules.collector),
    recipePhrases: mergePhraseSets([...lines, ...steps].map(({ phrases }) => phrases)),
  };
}

/** Returns the ids of the lines that `step` mentions, each once. */
export function listLineIds({ sentences }: AnalyzedStep): string[] {
  const mentions = sentences.flatMap((sentence) => sentence.mentions);
  return [...new Set(mentions.flatMap((mention) => mention.lines.map(({ line }) => line.id)))];
}

/** Returns the index of the first step that mentions the line, or 0 when none does. */
export function getFirstUseIndex({ mentions }: AnalyzedLine): number {
  return mentions[0]?.sentence.stepIndex ?? 0;
}
