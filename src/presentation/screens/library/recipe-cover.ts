import { foldText } from '@domain/text/fold-text';
import type { TileColor } from '@presentation/theme/colors';

interface RecipeCover {
  emoji: string;
  color: TileColor;
}

type CoverRow = readonly [emoji: string, color: TileColor, singularTerms: string];

const DISH_ROWS: readonly CoverRow[] = [
  ['🍰', 'orange', 'cake|cheesecake|shortcake|torte|pavlova|tiramisu|trifle|sponge'],
  ['🧁', 'blue', 'cupcake|muffin|frosting|buttercream'],
  ['🍪', 'yellow', 'cookie|biscuit|shortbread|biscotti|gingerbread|macaroon|flapjack|cracker|bar'],
  ['🍫', 'orange', 'brownie|blondie|fudge|truffle|ganache'],
  ['🥧', 'yellow', 'pie|tart|quiche|galette|crumble|cobbler'],
  ['🥞', 'yellow', 'pancake|crepe|fritter|latke|blini'],
  ['🧇', 'blue', 'waffle'],
  ['🍮', 'blue', 'pudding|custard|flan|mousse|panna cotta|brulee'],
  ['🍨', 'blue', 'ice cream|gelato|sorbet|sundae'],
  ['🍩', 'orange', 'donut|doughnut'],
  ['🥐', 'blue', 'croissant|pastry|scone|bun|(?:cinnamon|dinner|bread) roll|eclair'],
  ['🍞', 'blue', 'bread|cornbread|loaf|toast|focaccia|brioche|sourdough|bagel'],
  ['🫓', 'green', 'flatbread|naan|pita|roti|paratha|tortilla|hummus|dip'],
  ['🍕', 'green', 'pizza|calzone'],
  ['🍝', 'yellow', 'pasta|spaghetti|lasagn[ae]|penne|linguine|fettuccine|rigatoni|gnocchi'],
  ['🍝', 'yellow', 'macaroni|mac|carbonara|bolognese|alfredo|orzo|ravioli|ziti'],
  ['🍜', 'blue', 'noodle|ramen|pho|udon|soba|pad thai|laksa|mein'],
  ['🍛', 'green', 'curry|dal|dhal|dahl|masala|korma|biryani|tikka'],
  ['🍲', 'orange', 'soup|stew|chili|chowder|bisque|broth|gumbo|tagine|minestrone|gazpacho'],
  ['🥘', 'green', 'casserole|paella|shakshuka|stir fry|gratin|jambalaya|traybake|frittata'],
  ['🍚', 'blue', 'rice|risotto|pilaf|congee'],
  ['🥗', 'green', 'salad|slaw|coleslaw|tabbouleh|bowl'],
  ['🌮', 'orange', 'taco|fajita|quesadilla|nacho|tostada'],
  ['🌯', 'green', 'burrito|wrap|enchilada'],
  ['🍔', 'blue', 'burger|hamburger|cheeseburger|slider'],
  ['🥪', 'green', 'sandwich|panini|toastie'],
  ['🧆', 'green', 'falafel|meatball|kofta|fish ?cake|crab ?cake'],
  ['🥟', 'green', 'dumpling|gyoza|potsticker|pierogi|empanada|samosa'],
  ['🥣', 'yellow', 'oat|oatmeal|porridge|granola|muesli'],
  ['🍢', 'orange', 'skewer|kebab|kabob'],
  ['🍬', 'blue', 'candy|caramel|toffee|meringue|marshmallow'],
  ['🍹', 'orange', 'cocktail|mocktail|punch|sangria|margarita|spritz'],
  ['☕', 'yellow', 'coffee|latte|tea|chai|cocoa|hot chocolate|eggnog'],
  ['🥤', 'blue', 'smoothie|shake|milkshake|lemonade|lassi'],
];

/** Meat and fish get a pan, because an adapted "chicken" recipe may have no chicken in it. */
const INGREDIENT_ROWS: readonly CoverRow[] = [
  ['🥘', 'orange', 'chicken|turkey|duck|beef|steak|pork|lamb|rib|sausage|ham|cutlet|meatloaf'],
  ['🥘', 'blue', '[a-z]*fish|salmon|tuna|cod|trout|haddock|shrimp|prawn|scallop|crab|tofu'],
  ['🥫', 'yellow', 'sauce|dressing|gravy|relish|chutney'],
  ['🥑', 'green', 'avocado|guacamole'],
  ['🍅', 'green', 'tomato|salsa|marinara'],
  ['🥔', 'yellow', 'potato|fries'],
  ['🥕', 'green', 'carrot'],
  ['🥦', 'green', 'broccoli|cauliflower|vegetable|veggie|greens'],
  ['🍆', 'blue', 'eggplant|aubergine|ratatouille'],
  ['🌽', 'green', 'corn|polenta'],
  ['🌿', 'green', 'pesto|herb|chimichurri'],
  ['🧄', 'blue', 'garlic'],
  ['🍋', 'green', 'lemon'],
  ['🍌', 'blue', 'banana'],
  ['🍎', 'green', 'apple'],
  ['🍓', 'orange', 'strawberr(?:y|ie)|berr(?:y|ie)|jam'],
];

const DEFAULT_COVER: RecipeCover = { emoji: '🍽️', color: 'green' };
const SIDE_SEPARATOR = / (?:with|over|on|in|for) /;

function compileRows(rows: readonly CoverRow[]): (RecipeCover & { pattern: RegExp })[] {
  return rows.map(([emoji, color, terms]) => ({
    emoji,
    color,
    pattern: new RegExp(`\\b(?:${terms})(?:e?s)?\\b`),
  }));
}

const COVER_TABLES = [compileRows(DISH_ROWS), compileRows(INGREDIENT_ROWS)];

/** The term that ends last names the dish ("taco salad"), and the longer one wins a tie. */
function rankCovers(text: string, table: ReturnType<typeof compileRows>): RecipeCover[] {
  return table
    .flatMap(({ pattern, ...cover }) => {
      const match = pattern.exec(text);
      return match ? { cover, start: match.index, end: match.index + match[0].length } : [];
    })
    .sort((first, second) => second.end - first.end || first.start - second.start)
    .map(({ cover }) => cover);
}

export function getRecipeCover(title: string): RecipeCover {
  const titleParts = foldText(title).replaceAll('-', ' ').split(SIDE_SEPARATOR);
  const covers = titleParts.flatMap((part) =>
    COVER_TABLES.flatMap((table) => rankCovers(part, table)),
  );
  return covers[0] ?? DEFAULT_COVER;
}
