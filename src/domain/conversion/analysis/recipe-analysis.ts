import type { FoodMatch } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { GuideIngredient } from '@domain/guide/guide-schema';
import type { TokenRange } from '@domain/guide/phrase-trie';
import type { Token } from '@domain/guide/tokenize';
import type { AmountMatch } from '@domain/measurement/find-amounts';
import type { Line, Step } from '@domain/recipe/recipe-body';

import type { LineScan } from '../detection/detect-conflicts';
import type { CompiledRules } from '../rules/compile-rules';
import type { PhraseSet } from '../rules/phrase-list';
import type { UnknownFood } from './find-unknown-foods';
import type { LineLookup } from './line-lookup';

export interface AnalyzedGroup {
  /** The token keys of the group's name. */
  nameKeys: PhraseSet;
  namePhrases: PhraseSet;
  linePhrases: PhraseSet;
}

export interface AnalyzedLine {
  line: Line;
  scan: LineScan;
  /** Set for a heading without a colon, whose `scan` is empty: the foods that its words name. */
  headingScan?: LineScan;
  ingredient: GuideIngredient | null;
  group: AnalyzedGroup;
  /** The tokens of `line.raw`. */
  tokens: Token[];
  tokenKeys: PhraseSet;
  phrases: PhraseSet;
  /** In the order of the directions. */
  mentions: Mention[];
}

export interface Sentence {
  /** Offsets are in the step's text, and token indexes are in `tokens`. */
  start: number;
  end: number;
  stepIndex: number;
  stepText: string;
  tokens: Token[];
  phrases: PhraseSet;
  mentions: Mention[];
  unknownFoods: UnknownFood[];
}

/** Words of a step that name a food. */
export interface Mention extends TokenRange {
  start: number;
  end: number;
  /** The index of the first word that describes the food: the "large" of "2 large eggs". */
  descriptorIndex: number;
  sentence: Sentence;
  /** Null for a short term that is not in the food table: "the thighs". */
  match: FoodMatch | null;
  amount: AmountMatch | null;
  /** The lines that it may mean. Empty for a food that only the directions name. */
  lines: AnalyzedLine[];
  /** It means one of `lines`, all of them ("both cheeses") or a part of one ("the yolks"). */
  extent: 'one' | 'all' | 'part';
}

export interface AnalyzedStep {
  step: Step;
  sentences: Sentence[];
  phrases: PhraseSet;
}

/** What is needed to resolve the mentions of one recipe. */
export interface MentionScope {
  index: GuideIndex;
  rules: CompiledRules;
  lookup: LineLookup;
  /** The token keys of the title, of every heading and of lead-ins such as "For the sauce:". */
  headingKeys: PhraseSet;
  /** The `headingKeys` without the title's flavors and sides, which the recipe may not make. */
  productKeys: PhraseSet;
  /** The text of all steps, in lowercase. */
  directionsText: string;
}

/** What a recipe says about its ingredients. It does not depend on the preferences. */
export interface RecipeAnalysis {
  lines: AnalyzedLine[];
  steps: AnalyzedStep[];
  scope: MentionScope;
  titlePhrases: PhraseSet;
  recipePhrases: PhraseSet;
}
