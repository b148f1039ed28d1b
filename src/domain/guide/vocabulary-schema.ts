import { z } from 'zod';

import { patternSchema, phraseListSchema } from './rule-field-schemas';

/** What a recipe needs in order to make a food. Without it, a step that names the food buys it. */
export const madeProductSchema = z.strictObject({
  /** Food terms, or their last words. */
  products: phraseListSchema,
  /** Verbs that use such a product: "bread the fish". */
  verbs: phraseListSchema.optional(),
  /** Single words or generic terms, of which one line's food must have one. */
  sources: phraseListSchema.optional(),
  /** True when a line that is measured in spoons is too little. */
  needsBulk: z.boolean().optional(),
  /** Must match the lowercase directions. */
  method: patternSchema.optional(),
});

export const vocabularySchema = z.strictObject({
  /** Words before a mention that describe only the original food: "large", "boneless". */
  modifiers: phraseListSchema,
  /** Words before a mention that, like participles, give the food's state: "cold", "finely". */
  states: phraseListSchema,
  /** Words after a mention that belong only to the original food: "fillets". */
  cuts: phraseListSchema,
  /** Last words of a line's food that a step may use alone: "the thighs". */
  shortTerms: phraseListSchema,
  /** Ids of foods that their last word does not stand for: "the butter" is no peanut butter. */
  unshortenedFoods: phraseListSchema,
  /** The `shortTerms` that are nouns only after a determiner: "until tender". */
  adjectiveTerms: phraseListSchema,
  /** Words that mean the recipe's meat or fish, whichever cut its line names: "the cutlets". */
  mainCuts: phraseListSchema,
  /** Verbs whose "into" gives a shape and no food: "cut into steaks". */
  cuttingVerbs: phraseListSchema,
  /** Words in the names of the ingredients that `mainCuts` may mean. */
  cutAnimals: phraseListSchema,
  /** Words in an ingredient's name that cancel `cutAnimals`: "ground". */
  uncutIngredients: phraseListSchema,
  /** Nouns that a mention may modify: "the bacon pieces". */
  headNouns: phraseListSchema,
  /** The `headNouns` that may say what a food does: "until the shrimp curl". */
  intransitiveVerbs: phraseListSchema,
  /** Phrases that hold a food term and name no food: "butter knife". */
  nonFoodPhrases: phraseListSchema,
  /** Nouns that turn the food before them into equipment or a likeness: "meat chopper". */
  tools: phraseListSchema,
  /** The last two words of a name that is a tool or else a portion of food: "fish slice". */
  portionTools: phraseListSchema,
  /** Names that are tools as a whole line, singular and without a number: "Ice cream scoop". */
  toolNames: phraseListSchema,
  /** Two words that name a serving dish or else the food on it: "cheese board". */
  servingWare: phraseListSchema,
  /** Words shortly after which one of `servingWare` is the dish: "onto". */
  wareCues: phraseListSchema,
  /** Verbs after which one of `portionTools` is the tool: "using". */
  toolVerbs: phraseListSchema,
  /** Nouns that make equipment of a food that no line lists: "gratin dish". */
  containers: phraseListSchema,
  /** Nouns after which a clause may start without its comma: "in a bowl cream the butter". */
  utensils: phraseListSchema,
  /** Food terms that use no such food when they are verbs: "cream the sugar". */
  foodVerbs: phraseListSchema,
  /** Words after which a capitalized food term is part of a source's name: "adapted". */
  creditCues: phraseListSchema,
  /** Food terms that may also mean the flesh of one of `fleshyProduce`: "meat". */
  fleshTerms: phraseListSchema,
  /** Fruits and vegetables whose flesh is taken out of the skin: "squash". */
  fleshyProduce: phraseListSchema,
  /** Verbs that handle that flesh: "scoop". */
  hollowingVerbs: phraseListSchema,
  /** Verbs that take no "until" or "together", so that "add sugar and cream well" has two verbs. */
  placingVerbs: phraseListSchema,
  /** Food terms that put that food on something when they are verbs: "butter the pan". */
  coatingVerbs: phraseListSchema,
  /** Verbs that form a food term with their object or subject: "roast chicken", "turkey roasts". */
  leadingVerbs: phraseListSchema,
  /** Foods that name a mixture when they follow one of the recipe's foods: "almond cream". */
  blends: phraseListSchema,
  /** What cooking a line leaves in the pan: "2 tbsp bacon fat". */
  byproducts: phraseListSchema,
  /** What a recipe makes from its lines, unless a step suggests it as a side: "the dough". */
  intermediates: phraseListSchema,
  /** What a recipe may make or merely suggest. It is made where a step says "the custard". */
  accompaniments: phraseListSchema,
  /** Brand-dependent foods whose name, in a step, usually means the recipe's own: "the broth". */
  ownMixtures: phraseListSchema,
  /** What a recipe makes when its title or a heading says so: "the bread". */
  dishes: phraseListSchema,
  /** The `dishes` that are bought when a title names them beside its own dish. */
  boughtSides: phraseListSchema,
  /** Food terms whose singular is a shape unless something is put on it: "form a roll". */
  shapes: phraseListSchema,
  /** Products that are a browned surface unless something is put in or on them: "a crust forms". */
  surfaces: phraseListSchema,
  /** What a recipe makes when its directions have one of `doughCues`: "cook the pasta". */
  doughProducts: phraseListSchema,
  /** Words of directions that make their own dough. */
  doughCues: phraseListSchema,
  /** Nouns that show a recipe to make the dish named before them: "ice cream maker". */
  appliances: phraseListSchema,
  /** Words that show a dish to be bought: "cook the gnocchi as the packet says". */
  packageCues: phraseListSchema,
  /** Dishes whose words stay as they are when a heading names them: "egg rolls". */
  fixedNames: phraseListSchema,
  /** The first one or two words of a line that calls for no food: "special equipment". */
  noteOpeners: phraseListSchema,
  /** The last one or two words of a line's name that make it equipment: "12-hole cupcake tin". */
  cookware: phraseListSchema,
  /** The last one or two words of a line that may be a heading without its colon: "Crust". */
  partHeadings: phraseListSchema,
  /** Words that make such a line an ingredient: "frozen". */
  boughtCues: phraseListSchema,
  /** Words after which a food is only a comparison: "resembles". */
  comparisonCues: phraseListSchema,
  /** Words that make a comparison of the food to which a hyphen joins them: "wafer-thin". */
  likenessSuffixes: phraseListSchema,
  /** Verbs whose times are not cooking times: "proof", "chill". */
  waitingVerbs: phraseListSchema,
  /** Phrases after which a food is a side that the ingredient list may not have. */
  servingCues: phraseListSchema,
  /** Verbs whose "with" introduces foods: "top with". */
  toppingVerbs: phraseListSchema,
  /** Words that follow such a "with" and name no food: "with a spatula". */
  nonFoodNouns: phraseListSchema,
});
