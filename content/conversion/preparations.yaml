# Named parts of the patterns here and in phrases/.
patternParts:
  the: '(?:(?:all |half )?(?:the|your) )?(?:remaining |rest of the )?'
  amount: '(?:[\d¼-¾⅐-⅞][^ ]* (?:[\d¼-¾⅐-⅞][^ ]* )?(?:[a-z.]+ )?(?:\([^()]*\) )?(?:of )?)?'
  object: ' {amount}{the}(?:[a-z-]+ ){0,2}?{food}'
  intoPieces: '[^.]{0,50}?\b(?:up|apart|pieces|bits|curds|chunks)\b'
  measure: '[\d¼-¾⅐-⅞] ?(?:cup|c|tbsp?|tsp|tablespoon|teaspoon|stick|g|gram|ml|(?:fl )?oz|ounce|lb|pound)s?\b'
  # What follows a measure in a note divides the line's quantity: "3/4 cup for this + 1/4 cup for that".
  notAfterMeasure: '(?<!{measure}(?:[^,;]*| for .*))'
  manner: '(?:(?:very )?(?:finely|roughly|coarsely|thinly|thickly|freshly|lightly|slightly) )?'
  degrees: '\d{2,3}(?:\.\d)?(?: ?(?:-|–|to) ?\d{2,3})? ?(?:[°º˚] ?[FC]?|degrees?(?: (?:fahrenheit|celsius|[FC])\b)?|[FC]\b|℉|℃)'
  temperature: '(?:at least |about |around )?{degrees}(?: ?\( ?{degrees} ?\)| ?(?:/|or|to|-|–) ?{degrees})?'
  clauseStart: '(?<=^|, |\b(?:and|or|then|to|[a-z]+ly) )'
  bakeware: '(?:pan|tin|dish|dishe|ramekin|mou?ld|sheet|tray|bowl|parchment|paper|foil|skillet|plate|(?:muffin|custard) cup|iron|griddle|casserole|pot|cooker)s?\b'
  solidFat: 'butter|margarine|shortening|coconut oil|ghee|lard'
  liquid: '(?:milk|cream|creamer|juice|broth|stock|water|oil|syrup|half-and-half)$'
  cheeseLike: 'cheese|cheddar|mozzarella|parmesan|feta|gouda|provolone|jack'
  cutDirection: '(?: (?:up|crosswise|lengthwise|diagonally|on the (?:bias|diagonal)))?'
  cutShape: ' (?:in|into) (?:[^,;()]|\(\d[^()]*\))*?(?:pieces|cubes|chunks|strips|slices|rounds|dice|bits|squares|pats|tablespoons|ribbons|rings|lardons|fingers|medallions|half[ -]moons|coins)'
  # Cuts that only a large piece allows: "into 4 chunks", "into 6-inch pieces".
  intoPortions: ' (?:in|into) (?:\d+ (?![\d¼-¾]|inch|[cm]m|x|by)|[3-9](?![\d/])(?![ -]?[cm]m)|\d-rib|fist|serving)'
  cutThickness: '(?<=sliced) [\d¼-¾][^,;()]* thick'
  # A replacement that is bought whole and whose name holds no cutting instruction.
  uncut: '^(?!.*(?:cut into|sliced|chopped|crumbled|diced|blended|crushed|mashed|ground|silken|cream cheese))'
  cuttable: 'tofu|tempeh|seitan|mushroom|portobello|jackfruit|palm|cauliflower|eggplant|artichoke|bacon|ham\b|sausage|hot dog|chorizo|pepperoni|chicken|beef|pork|turkey|{cheeseLike}|brie|halloumi|toffee|caramels|marshmallows|deli slices|chocolate|nuts|pecans|almonds|cashews|tomatoes|bread\b|baguette|cookies|butter$|margarine|shortening'

# The author's words that carry over to a replacement, in its line and in the steps.
preparations:
  - keywords: divided, optional, taste, needed, desired
    pattern: '\b(?:divided(?! into [a-z])|optional|(?<!\b(?:more|extra|less) )(?:to taste|as needed))\b|(?<=, |\()(?<!and, )if (?:needed|desired)\b'
  - keywords: more, extra, additional
    pattern: '(?:(?:\bplus|\band|\+) (?:a (?:little |bit |touch |handful |splash |knob )+|some )?(?:more|extra|additional)|\bor more)\b[^,;()\d]*(?=$|[,;()])'
  - keywords: for, to
    pattern: '\b(?=for|to){notAfterMeasure}(?:for (?:the )?(?!shaving|grating)[a-z]+ing(?: (?:the )?(?:[a-z]+ )?(?:{bakeware}|tops?|surface))?(?! [a-z])|for garnish|for (?:the )?(?:pans?|tins?|top|dish|griddle)|to (?:serve|garnish|finish|decorate|grease|dust))\b'
  - keywords: plus, +
    pattern: '(?=plus|\+){notAfterMeasure}(?:\bplus|\+) [\d¼-¾⅐-⅞][^,;()]*'
  # How a line is split between two states: "6 tbsp softened and 2 tbsp melted".
  - keywords: softened, melted, cold, chilled, room
    pattern: '(?<!plus )(?:\d+ )?(?:\d+/)?\d?{measure}\.? (?:softened|melted|cold|chilled|at room temperature)\b'
    replacement: '{solidFat}'
  - keywords: room
    pattern: '\b(?:at )?room[ -]temp(?:erature)?\b'
    replacement: '{solidFat}|milk$|cream|yogurt'
  - keywords: cold, chilled
    pattern: '\b(?:very |ice[ -]|fridge[ -])?(?:cold|chilled)\b'
    replacement: '{solidFat}|milk$|cream|yogurt|{liquid}|wine$|beer$|cider$|ale$|soda$'
  - keywords: lukewarm, warmed, warm, hot, scalded, heated, simmering, boiling
    pattern: '\b(?:lukewarm|warmed|warm|hot|scalded|heated|simmering|boiling)\b(?: to {temperature}| to room temperature|,? \(?{temperature}\)?)?(?:,? (?:and |then )+(?:slightly )?cooled[^,;()]*)?'
    replacement: '{liquid}'
  - keywords: softened, soft
    pattern: '\b(?:very )?(?:softened|soft)\b'
    replacement: '{solidFat}|cream cheese|ice cream'
  - keywords: melted
    pattern: '\bmelted(?:,? (?:and|then|[&+]) (?:slightly |completely )?cooled(?: slightly)?)?'
    replacement: '{solidFat}|chocolate|{cheeseLike}'
  - keywords: whipped
    pattern: '(?<=, )(?:softly |s?lightly |stiffly )?whipped(?: (?:to|until) [^,;()]+)?'
    replacement: 'cream$'
  # The liquid in "1 stock cube, dissolved in 500 ml water" is on no other line.
  - keywords: dissolved, soaked, softened, bloomed, diluted, made
    pattern: '\b(?:dissolved|soaked|softened|bloomed|diluted|made(?: up)?) (?:in|with) (?:about )?[\d¼-¾/. ]*{measure}[^,;()]*'
  - keywords: soaked
    pattern: '\bsoaked\b[^,;()]*'
    replacement: 'seeds$|noodles$'
  - keywords: frozen
    pattern: '\bfrozen\b'
    replacement: 'butter|shortening'
  - keywords: grated, shredded, shaved, flaked
    pattern: '\b{manner}(?:grated|shredded|shaved|flaked)\b'
    replacement: '{cheeseLike}|chocolate|jackfruit|chicken|butter$'
  - keywords: cut, sliced
    pattern: '\b(?:cut|sliced){cutDirection}(?={intoPortions}){cutShape}'
    replacement: '{uncut}(?!.*(?:mushroom|portobello|jackfruit|palm|cauliflower)).*{cuttable}'
  - keywords: chopped, diced, sliced, cubed, minced, torn, halved, cut
    pattern: '\b{manner}(?:chopped|diced|sliced|cubed|minced|torn|halved|cut)(?:{cutDirection}(?!{intoPortions}){cutShape}|{cutThickness}|(?<!cut))\b'
    replacement: '{uncut}.*{cuttable}'
  # Cuts in other words: "cut very thin", "2 cups 1-inch cubes ham".
  - keywords: cut, pieces, cubes, chunks
    pattern: '\bcut (?:very )?thin(?:ly)?\b|(?<=^|, )\d[\d/ ]*(?:[ -]inch|") (?:pieces|cubes|chunks)'
    replacement: '{uncut}.*{cuttable}'
  - keywords: cubed, diced, cut
    pattern: '\b(?:cubed|diced|cut{cutShape})\b'
    replacement: 'cream cheese$'
  # The steps count on the pieces: "5 slices bacon, cut into thirds" wraps 15 dates.
  - keywords: quartered, cut
    pattern: '\b(?:quartered|cut{cutDirection} (?:in|into) (?:half|halves|thirds|quarters|fourths)(?![ -](?:moon|inch)))(?: (?:crosswise|lengthwise))?'
    replacement: '{uncut}.*(?:bacon|ham\b|sausage|hot dog|pepperoni|deli slices|tortilla|pita|bread$|buns|rolls|{cheeseLike})'
  - keywords: broken
    pattern: '\bbroken(?: up)?(?:{cutShape})?'
    replacement: 'chocolate$|cookies$|spaghetti|noodles'
  - keywords: chopped, ground
    pattern: '\b{manner}(?:chopped|ground)\b'
    replacement: '(?:pumpkin|sunflower|hemp) seeds'
  - keywords: crumbled
    pattern: '\b(?:cooked and )?{manner}crumbled\b'
    replacement: '{uncut}.*(?:feta|cheese|bacon|tofu|sausage|chorizo|cookies|bread$)'
  - keywords: crushed
    pattern: '\b{manner}crushed\b'
    replacement: 'cookies|crackers|biscuits|pretzels|cornflakes|cereal|seeds|toffee|ramen'
  - keywords: toasted, roasted
    pattern: '\b{manner}(?:toasted|roasted)\b'
    replacement: 'seeds|nuts|pecans|almonds|cashews|coconut flakes|bread|buns|rolls|muffins|bagel|pita|brioche|baguette|panko'
  - keywords: sifted, spooned
    pattern: '\bsifted\b|\bspooned (?:and|&) level+ed\b'
    replacement: 'flour|starch'
  - keywords: cooked, drained
    pattern: '\b(?:cooked|drained)(?: (?:and drained|al dente))?\b'
    replacement: 'gluten-free (?!.*(?:flour|bread))|pasta|noodles|rice$|quinoa|bacon|sausage'
  # No step cooks what replaces "1 lb cooked shrimp".
  - keywords: cooked, precooked, grilled, browned
    pattern: '\b(?<!hard[ -])(?:(?:pre-?)?cooked|grilled|browned)\b'
    replacement: '^(?!.*(?:broth|sauce|silken|cooked)).*(?:mushrooms|tofu|tempeh|seitan|eggplant|cauliflower|mince)'
  - keywords: self
    pattern: '(?<=^flour, )self[ -]ra?ising\b'
    replacement: '^(?!.*self-rising).*flour'
  - keywords: thawed
    pattern: '\bthawed\b'
    replacement: 'pastry|topping|dough|crust'
  - keywords: warmed, warm, split
    pattern: '\b(?:warmed|warm|split)\b'
    replacement: 'tortilla|pita|naan|flatbread|buns|rolls'
  - isStepOnly: true
    pattern: '\b(?:homemade|store.bought|frozen|refrigerated|unbaked|chilled|leftover)\b'
    replacement: '^(?:gluten-free|vegan|allergy-friendly) '
  - isStepOnly: true
    pattern: '\b(?:cooked|browned|seared|grilled|fried|baked|roasted|marinated|seasoned|coated|breaded|crispy|cooled|prepared|whipped|soaked|drained|reserved|stuffed|filled|rolled)\b'
    replacement: '^(?!.*(?:butter|oil|mixture)$)'
  # What an earlier step mixed or set aside: "the seasoned butter".
  - isStepOnly: true
    keywords: seasoned, reserved, flavored, flavoured, spiced, infused
    pattern: '\b(?:seasoned|reserved|flavou?red|spiced|infused)\b'
    replacement: 'butter$'
  # The steps tell these apart from the cooked food: "let the uncooked egg run under".
  - isStepOnly: true
    keywords: uncooked, raw
    pattern: '\b(?:uncooked|raw)\b'
    replacement: 'noodles$|pasta$|batter$'

# A replacement has no grain, and what replaces "thick-sliced bacon" is sold in slices.
omittedNotePattern: ' (?:across|against|with) (?:the )?grain\b|\bsliced(?= (?:(?!canadian)[a-z-]+ ){0,3}(?:bacon|pancetta))|(?<=(?<!canadian )(?:bacon|pancetta), )sliced(?=$|[,;)])'

# A cut in a replacement's own name, which gives way to the author's.
cutPattern: '(?:^|, | and )(?:\w+ly )?(?:cut (?:\w+ )*?in(?:to)? [^,]+|sliced|chopped|diced|cubed|minced|(?<= and )shredded)'

roleNotes:
  - { roles: [whole-cut], replacement: firm tofu$, note: pressed and cut into thick slabs }
  - { roles: [ground], replacement: firm tofu$, note: pressed and crumbled }
  - { roles: [pieces], replacement: firm tofu$, note: pressed }
