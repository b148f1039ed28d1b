export type RecipePart = 'title' | 'yield' | 'ingredients' | 'steps';

/** An element and what it inherits from its ancestors, so that no reader has to walk up the tree. */
export interface PageElement {
  name: string;
  className: string;
  parent: PageElement | null;
  depth: number;
  /** True when the element starts a new line of text. */
  isBlock: boolean;
  /** True for text that a sighted reader never sees. A hidden `div` may be a collapsed section. */
  isIgnored: boolean;
  /** True in navigation, footers, buttons and links. */
  isControl: boolean;
  isEmphasized: boolean;
  /** 1 to 6 in `h1` to `h6`; otherwise 0. */
  headingLevel: number;
  /** The nearest list item or table row. */
  item: PageElement | null;
  /** The nearest element that starts a new line of text. */
  block: PageElement | null;
  /** The nearest microdata item, when its type is Recipe. */
  recipeScope: PageElement | null;
  /** The part that a microdata property declares. */
  declaredPart: RecipePart | null;
  /** True when the nearest class name or id that names a part of a recipe names the ingredients. */
  hasIngredientClass: boolean;
}

const createSet = (names: string): Set<string> => new Set(names.split(' '));

const BLOCK_TAGS = createSet(
  'address article aside blockquote br button caption dd details div dl dt fieldset figcaption ' +
    'figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary ' +
    'table td th title tr ul',
);
const IGNORED_TAGS = createSet('del figcaption iframe s script select strike style textarea video');
const CONTROL_TAGS = createSet('a button footer nav');
const EMPHASIS_TAGS = createSet('b caption em i legend strong summary th u');
const HEADING_LEVELS = new Map([1, 2, 3, 4, 5, 6].map((level) => [`h${level}`, level]));
const PARTS_BY_PROPERTY = new Map<string, RecipePart>([
  ['recipeingredient', 'ingredients'],
  ['ingredients', 'ingredients'],
  ['recipeinstructions', 'steps'],
  ['instructions', 'steps'],
  ['recipeyield', 'yield'],
]);
/** Names are compared once for each row, so an unbounded one would make that quadratic. */
const MAX_NAME_LENGTH = 300;
const SCREEN_READER_CLASS = /sr-only|screen-?reader|visually-?hidden/;
const OTHER_PART_CLASS = /instruction|direction|method|steps|nutrition|equipment/;

export const ROOT_ELEMENT: PageElement = {
  name: '',
  className: '',
  parent: null,
  depth: 0,
  isBlock: true,
  isIgnored: false,
  isControl: false,
  isEmphasized: false,
  headingLevel: 0,
  item: null,
  block: null,
  recipeScope: null,
  declaredPart: null,
  hasIngredientClass: false,
};

export function createElement(
  name: string,
  attributes: Record<string, string | undefined>,
  parent: PageElement,
): PageElement {
  const className = (attributes.class ?? attributes.id ?? '')
    .slice(0, MAX_NAME_LENGTH)
    .toLowerCase();
  const declaredPart = attributes.itemprop ? getDeclaredPart(attributes.itemprop, parent) : null;
  const element: PageElement = {
    name: name.slice(0, MAX_NAME_LENGTH),
    className,
    parent,
    depth: parent.depth + 1,
    isBlock: BLOCK_TAGS.has(name) || declaredPart !== null,
    isIgnored:
      parent.isIgnored ||
      IGNORED_TAGS.has(name) ||
      (name !== 'div' && SCREEN_READER_CLASS.test(className)),
    isControl: parent.isControl || CONTROL_TAGS.has(name),
    isEmphasized: parent.isEmphasized || EMPHASIS_TAGS.has(name),
    headingLevel: HEADING_LEVELS.get(name) ?? parent.headingLevel,
    item: parent.item,
    block: parent.block,
    recipeScope: parent.recipeScope,
    declaredPart: declaredPart ?? parent.declaredPart,
    hasIngredientClass:
      className.includes('ingredient') ||
      (parent.hasIngredientClass && !OTHER_PART_CLASS.test(className)),
  };
  if (name === 'li' || name === 'tr') element.item = element;
  if (element.isBlock) element.block = element;
  if (attributes.itemtype)
    element.recipeScope = /\/recipe$/i.test(attributes.itemtype) ? element : null;
  return element;
}

function getDeclaredPart(propertyList: string, parent: PageElement): RecipePart | null {
  const properties = propertyList.toLowerCase().split(' ');
  if (properties.includes('name') && parent.recipeScope && !parent.declaredPart) return 'title';
  return properties.map((property) => PARTS_BY_PROPERTY.get(property)).find(Boolean) ?? null;
}
