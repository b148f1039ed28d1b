# "Butter" as a verb, and its participles.
patternParts:
  butterWord: '{food}|\bbutter'
  # Only a verb follows these. The lookahead spares the lookbehind at every other position.
  commandStart: '(?={food}|butter)(?<=^|[;:(] ?|\b(?:[a-z]+(?<!on|final|last|preferab)ly|do not|(?:meanwhile|first|next|now),) )'
  # A verb or the next food of a list follows these.
  listOrCommandStart: '(?={food}|butter)(?<=, |\b(?:and|or|then|to|now|first) )'
  greasedThing: '(?:pan|tin|dish|dishe|ramekin|mou?ld|sheet|tray|bowl|parchment|paper|foil|skillet|plate|platter|cup|iron|griddle|casserole|pot|cooker|terrine|basin|cocotte|springform|bundt|ring|insert|slab|wrap|liner|lining|maker|grill|grate|rack|mat|form|jar|mug|hand|finger|spatula|knife|shear|scissor|spoon)s?\b'
  # The words that describe a pan end before these.
  greasedObjectEnd: '(?:bread|toast|slices?|buns?|rolls?(?! pan| tin)|phyllo|filo|place|put|lay|set|arrange|on|in|into|with)\b'
  # " two 9-inch round cake pans", but not " each sheet of phyllo".
  greasedObject: '(?: (?!{greasedObjectEnd})[^ ,;]+){0,12}? {greasedThing}(?! of (?:phyllo|filo|pastry|dough))'
  objectOpener: '(?:the|an?|your|one|two|three|four|six|eight|ten|twelve|\d[^ ]*|each|all|both|bottoms?|insides?|sides|large|small|medium|shallow|deep|baking|loaf|cake|pie|tart|muffin|foil|parchment|paper|pans?)\b'
  # After these the word is the noun: "butter is", "butter into the pan", "butter a little at a time".
  nounFollower: ' (?:(?:{wordAfterNoun}|{verbOfButter}|{nounOfButter}|{shareOfButter})\b|[^,.;]*\bat a time|[-–—&=(])'
  wordAfterNoun: 'in|into|to|on|onto|over|with|from|for|at|as|if|until|and|or|but|that|which'
  verbOfButter: 'is|are|was|has|will|would|should|can|could|may|might|must|does|also|too|only|needs|adds|gives|makes|helps|works|keeps|melts|burns|browns|tastes'
  nounOfButter: 'mixture|sauce|substitutes?|pieces|cubes|temperature'
  shareOfButter: '\S+ (?:little|bit|few|t[a-z]+spoons?|tbsp?|tsp|sticks?|cubes?)'
  spreadThing: '(?:bread|toast|slice|bun|roll|side|top|half|halve|tortilla|muffin|bagel|baguette|outside)s?\b'

phraseGroups:
  - food: butter
    scope: recipe
    rules:
      # "Butter or grease a pan" needs the verb once.
      - keywords: butter or grease, grease or butter, grease and butter
        pattern: '{commandStart}{butterWord} or grease\b|\bgrease (?:or|and) {butterWord}(?= {objectOpener})'
        rewrite: grease
      # "Butter six small ramekins", "heat the oven and butter a tin".
      - keywords: butter
        pattern: '(?:{commandStart}{butterWord}|{listOrCommandStart}{butterWord}(?= (?:{objectOpener}|{bakeware})))(?!{nounFollower})(?={greasedObject})'
        rewrite: grease
      # "Butter and line a tin", "butter, flour and line it".
      - keywords: butter
        pattern: '(?:{commandStart}|{listOrCommandStart}){butterWord}(?= (?:and|&|or) (?:base[ -])?(?:line|dust|spray)\b)|{commandStart}{butterWord}(?=(?: and| &| or|,) (?:then |lightly )?(?:flour|sugar|oil|line)\b.*\b(?:{bakeware}|them|it|well)\b)'
        rewrite: grease
      # "Heat the oven, then butter and flour two pans".
      - keywords: butter
        pattern: '{listOrCommandStart}{butterWord}(?= (?:and|&) (?:lightly )?(?:flour|sugar)(?!{nounFollower}) {objectOpener}.*\b{bakeware})'
        rewrite: grease
      # "Butter the rolls with half of the butter" already names the fat.
      - keywords: butter
        pattern: '(?:{commandStart}|{listOrCommandStart}){butterWord}(?!{nounFollower})(?= (?:{objectOpener}|{spreadThing})[^,.;]*? with [^,.;]*?{food})'
        rewrite: spread
      # "Butter each slice", "split and butter the rolls".
      - keywords: butter
        pattern: '(?:{commandStart}|(?<=\bthen )){butterWord}(?!{nounFollower})(?= (?:{objectOpener}|{spreadThing}|it\b|them\b))|{listOrCommandStart}{butterWord}(?= (?:it|them|{objectOpener}(?: [a-z-]+){0,2}? {spreadThing})\b)'
        rewrite: spread {replacement} on
      # "Butter generously."
      - keywords: butter
        pattern: '{commandStart}{butterWord} (generously|lightly|liberally|well)\b'
        rewrite: coat $1 with {replacement}
      # "Butter warm scones": any other object, in a sentence that has no verb of its own.
      - keywords: butter
        pattern: '{commandStart}(?<![:(] ?){food}(?!{nounFollower})(?= [a-z\d])(?![^,;]*\b(?:is|are|can|will|should)\b)'
        rewrite: spread {replacement} on
      - keywords: unbuttered, non buttered, un buttered
        pattern: '\b(?:un|non)-?buttered(?= (?:[a-z]+ )?{bakeware})'
        rewrite: ungreased
      - keywords: unbuttered, non buttered, un buttered
        pattern: '\b(?:un|non)-?buttered\b'
        rewrite: uncoated
      # The buttered side of foil is greased, and that of bread has the replacement.
      - keywords: buttered side, butter side
        pattern: '(?={food}|butter)(?<=\b(?:foil|paper|parchment|wrap)\b[^.;]{0,30})(?:\bbuttered|{butterWord})(?=[ -]side)'
        rewrite: greased
      - keywords: buttered side, butter side
        pattern: '(?:\bbuttered|{butterWord})[ -](sides?)\b'
        rewrite: '{replacement} $1'
      - keywords: buttered
        pattern: '\bbuttered(?=,?(?: (?!(?:on|in|into|with|over)\b)[^ ,;]+){0,10}? {greasedThing})'
        rewrite: greased
      # "With your hands well buttered".
      - keywords: buttered
        pattern: '(?=buttered)(?<=\b{greasedThing}(?: (?:that|which|has|have|been|is|are|well|[a-z]+ly))+ )buttered\b'
        rewrite: greased
      # "Serve the rolls split and buttered."
      - keywords: buttered
        pattern: '\bbuttered(?=[,.;)]| (?:and|or|so|on|while|before|up to|\d+ (?:day|hour)s?)\b|$)(?!,? (?:and )?[a-z]+ed [a-z])'
        rewrite: spread with {replacement}
      - keywords: buttered part, buttered surface, buttered edge, buttered half
        pattern: '\bbuttered(?= (?:part|surface|edge|half))'
        rewrite: coated
      # "Toasted, buttered buns" and "buttered noodles" lose the word.
      - keywords: buttered
        pattern: '(?<=ed|\bhot|\bwarm)(?:,| and) (?:well[ -]|[a-z]+ly )?buttered\b|\b(?:well[ -]|[a-z]+ly )?buttered(?:,| and)? '
        rewrite: ''
      - keywords: buttering
        pattern: '\bbuttering(?= (?:each|every|between|the (?:last|top|next|bread|toast|layers?)|them)\b)(?: between)?'
        rewrite: brushing {replacement} on
      - keywords: buttering
        pattern: '\bbuttering\b'
        rewrite: greasing
