# Doneness checks for fish and shellfish. The file's name sorts before meat-*.yaml, whose more general
# rules flag the wording that these leave.
patternParts:
  # The cook may choose chicken or another fish, whose checks must stay.
  plantSeafood: 'tofu|mushroom|palm|chickpeas|jackfruit|blossom|artichoke'
  checkLeadIn: '(?:(?:is|are|has|have|turns?|turned|becomes?|just|almost|nearly|barely|slightly|mostly|completely|fully|bright|light|(?:begin|start)(?:s|n?ing)? to|you can|can be|able to be|easily) )*'
  flakeCheck: 'flak(?:e[sd]?|y|ing)\b(?: (?:it|them|apart|easily)\b)*(?: when (?:tested|pressed|prodded|pierced))?(?: with (?:the (?:tip|tines) of )?(?:a )?(?:fork|knife))?'
  colorCheck: '(?:opaque|pink(?: in colou?r)?|no longer trans(?:lucent|parent)|changes? colou?r|curl(?:s|ed)?(?: up| slightly)?)\b'
  checkLocation: '(?: (?:in|at|on) (?:the )?(?:cent(?:er|re)|middle|inside|outside|thickest part|both sides)(?: of (?:the |each )?{food})?| throughout| all over| all the way through| inside)?'
  fleshSubject: '(?:(?:the )?(?:flesh|meat|cent(?:er|re)|it|they)(?:.s|.re)? )?'
  seafoodCheck: '{checkLeadIn}(?:{flakeCheck}|{colorCheck}){checkLocation}'
  furtherChecks: '(?:(?:,? and|,| &) (?:the {food} |{fleshSubject}){checkLeadIn}(?:{flakeCheck}|{colorCheck}|(?:cooked|heated) through\b|tender|firm\b|white\b|(?:the )?juices run clear|(?:reach(?:es)?|registers?) (?:an internal temperature of )?{temperature}){checkLocation})*'
  shellsOpen: '(?:(?:are|have|has|all|just|fully|completely|pop|break|(?:begin|start) to) )*open(?:s|ed)?\b(?: wide| up)?(?: and release their juices)?'
  unopenedShells: '(?:discard(?:ing)?|throw (?:away|out)|remove and discard) (?:any|all|those)(?: unopened(?: {food}| ones| shells)?|(?: {food}| shellfish| shells)? (?:that|which) (?:[a-z’'']+ ){1,3}(?:open(?:ed)?|unopened|closed|shut)\b)(?: after [^.;)]{1,16}minutes)?'

phraseGroups:
  - roleSets: [seafood]
    scope: after-first-use
    isDoneness: true
    guardedFoods: { roleSets: [meat, seafood], genericTerms: [meat, fish, seafood] }
    rules:
      # "until cooked through and opaque"
      - keywords: &checkWords flake, flaked, flaky, flaking, opaque, pink, translucent, transparent, curl, curled, change color, change colour
        pattern: '(?<=cooked|cooked through|[°º ]F\)?|[°º ]C\)?),? and {seafoodCheck}(?=[,.;]| about)'
        replacement: '{plantSeafood}'
        rewrite: ''
      # "until the cod pieces flake easily"
      - keywords: *checkWords
        pattern: '(?<={food} (?:pieces|chunks|strips|cubes) ){seafoodCheck}{furtherChecks}'
        replacement: '{plantSeafood}'
        rewrite: are cooked through
      # The name is part of the match, because "curl" after it would make it singular.
      - keywords: curl
        pattern: '(?<=until (?:the )?){food} (?=curl){seafoodCheck}{furtherChecks}'
        replacement: mushroom
        rewrite: '{replacement} {is} tender'
      # "until the shrimp turn pink and opaque"
      - keywords: *checkWords
        pattern: &checkAfterName '(?<=\b(?:until|till|when|once|as|and|or) (?:all )?(?:the )?{food} )(?=[a-z]){seafoodCheck}{furtherChecks}'
        replacement: mushroom
        rewrite: '{is} tender'
      - keywords: *checkWords
        pattern: *checkAfterName
        replacement: '{plantSeafood}'
        rewrite: '{is} hot all the way through'
      # "until it just flakes", "until browned and opaque in the center"
      - keywords: *checkWords
        pattern: &checkWithoutName '(?<=\b(?:until|till|when|once) (?:(?:(?!chicken|pork|turkey|egg)[^.;])* (?:and|but) )?){fleshSubject}{seafoodCheck}{furtherChecks}'
        replacement: mushroom
        rewrite: tender
      - keywords: *checkWords
        pattern: *checkWithoutName
        replacement: '{plantSeafood}'
        rewrite: hot all the way through
      # "until the shells are red"
      - keywords: shell
        pattern: '(?<=\buntil )(?:the |their )?shells (?:turn|are|have turned|become) (?:bright )?(?:red|pink|orange){furtherChecks}'
        replacement: '{plantSeafood}'
        rewrite: the {replacement} {is} tender
      # "until the mussels open wide"
      - keywords: open, opened
        pattern: '(?<=\b(?:until|when|once) (?:all )?(?:of )?(?:the )?{food} ){shellsOpen}'
        replacement: '{plantSeafood}'
        roles: [steamed-open]
        rewrite: '{is} tender'
      # Mixed seafood has another role, and chicken may replace it: "until the seafood opens".
      - keywords: open, opened
        pattern: '(?<=\b(?:until|when|once) (?:all )?(?:of )?(?:the )?{food} ){shellsOpen}'
        rewrite: '{is} cooked through'
      # "until the shells have opened"
      - keywords: open, opened
        pattern: '(?<=\b(?:until|when|once) )(?:all )?(?:(?:the |their )?shells |they )?{shellsOpen}'
        replacement: '{plantSeafood}'
        roles: [steamed-open]
        rewrite: tender
      # "(discard any that stay closed)"
      - keywords: open, opened, unopened, closed, shut
        pattern: ' ?\({unopenedShells}\.?\)|(?:,? and|[,;]) {unopenedShells}(?=[.;,])'
        roles: [steamed-open]
        rewrite: ''
      - keywords: open, opened, unopened, closed, shut
        pattern: '^{unopenedShells}(?=\.|$)'
        roles: [steamed-open]
        remove: sentence
      - keywords: translucent, transparent, raw, flaked, bright red, only in, shape, fleshy, very center
        pattern: '\b(?:trans(?:lucent|parent)|raw) (?:in|at) (?:the )?(?:very )?(?:cent(?:er|re)|middle)|\b(?:easily|be) flaked\b|\bno longer bright red\b|\bonly in (?:the )?cent|\b[CO]\W{1,2}shape|\bfleshy\b|{food} in the very center'
        flag: 'This doneness check is for the original. Cook the {replacement} until browned and hot all the way through.'
      # Shrimp cook in seconds or in a pan's residual heat: "Add the shrimp and turn off the heat".
      - keywords: seconds, one minute, minute or two, turn off, off the heat, residual heat
        pattern: '{food}.*\b(?:seconds|one minute|a minute or two|(?:turn off|off the|residual) (?:the )?heat)'
        unless: seconds to|return|reheat|heated through|processor|pulse
        replacement: king oyster
        note: 'The {replacement} need at least 4 minutes over the heat in all.'
