- tags: [meat]
  genericTerms: [chicken, meat]
  gramsPerCup: 160
  foods:
    - terms: chicken, chicken meat, chicken pieces, chicken parts
      genericTerms: [meat]
    - terms:
        chicken breast, chicken breast half, chicken breast fillet, chicken breast meat, chicken
        fillet, breast of chicken, chicken supreme, breast
      pieceGrams: 200
      genericTerms: [chicken, breast, meat]
    # Both halves.
    - terms:
        whole chicken breast, whole boneless chicken breast, whole skinless chicken breast, whole
        boneless skinless chicken breast, whole skinless boneless chicken breast, whole bone-in
        chicken breast, whole large chicken breast, double chicken breast
      pieceGrams: 380
      genericTerms: [chicken, breast, meat]
    - terms: chicken cutlet, chicken breast cutlet, chicken escalope
      pieceGrams: 115
      genericTerms: [chicken, cutlet, meat]
    - terms:
        chicken thigh, chicken thigh fillet, chicken thigh meat, chicken thigh cutlet, thigh fillet,
        thighs
      pieceGrams: 115
      genericTerms: [chicken, thigh, meat]
    - terms: chicken tender, chicken tenderloin, chicken breast tender, chicken breast tenderloin, chicken strip, chicken mini fillet
      pieceGrams: 50
      genericTerms: [chicken, meat]
    - terms: chicken leg quarter, chicken quarter, chicken maryland, whole chicken leg
      pieceGrams: 300
      genericTerms: [chicken, leg, meat]
    - terms: chicken leg, chicken drumstick, drumstick
      pieceGrams: 130
      genericTerms: [chicken, leg, meat]
    - terms:
        chicken wing, chicken wingette, wingette, drumette, chicken drumette, party wing, buffalo
        wing, wings
      pieceGrams: 60
      genericTerms: [chicken, wing, meat]
    - terms:
        whole chicken, roasting chicken, fryer chicken, broiler chicken, broiler-fryer, roaster chicken, stewing hen, spatchcock
        chicken, capon, hen, rooster, cockerel, pullet, boiling fowl
      pieceGrams: 1800
      genericTerms: [chicken, bird, meat]
    - terms:
        cooked chicken, shredded chicken, leftover chicken, grilled chicken, pulled chicken, poached
        chicken, canned chicken, smoked chicken, cooked chicken meat, shredded chicken meat,
        rotisserie chicken meat
      gramsPerCup: 140
    # One piece is the meat of one bird.
    - terms: rotisserie chicken, roast chicken, roasted chicken
      gramsPerCup: 140
      pieceGrams: 560
    - terms: cooked chicken breast, shredded chicken breast, rotisserie chicken breast
      gramsPerCup: 140
      pieceGrams: 140
    - terms: ground chicken, chicken mince, minced chicken, ground chicken breast, duck mince, ground duck
      gramsPerCup: 225

- tags: [meat, gluten]
  genericTerms: [chicken, meat]
  possibleTags: [eggs, dairy, soy]
  foods:
    - chicken nugget, chicken finger, chicken goujon, breaded chicken, fried chicken, popcorn chicken

- tags: [meat]
  genericTerms: [turkey, meat]
  gramsPerCup: 160
  foods:
    - turkey, turkey meat, turkey breast, turkey thigh, turkey tenderloin
    - terms: turkey cutlet, turkey steak, turkey escalope
      pieceGrams: 115
    - terms: cooked turkey, leftover turkey, shredded turkey, roast turkey, roasted turkey
      gramsPerCup: 140
    - terms: ground turkey, turkey mince, minced turkey, ground turkey breast
      gramsPerCup: 225
    - whole turkey, turkey crown
    - turkey leg, turkey drumstick
    - turkey wing
    - turkey neck
    - turkey tail, smoked turkey tail

- tags: [meat]
  genericTerms: [meat, bird]
  foods:
    - terms: duck, duck meat, duck breast, magret
      pieceGrams: 200
      gramsPerCup: 225
      genericTerms: [meat, breast]
    - duck leg, duck confit, duck leg confit, confit duck
    - whole duck, duckling
    - goose
    - quail
    - pheasant
    - partridge
    - grouse
    - pigeon, squab, wood pigeon
    - guinea fowl, guinea hen
    - cornish hen, cornish game hen, game hen, poussin
    - woodcock
    - mallard
    - poultry, fowl
    - terms: peking duck
      possibleTags: [soy, gluten, honey]
    - ptarmigan
    - snipe
    - wigeon
    - dove breast
    - muscovy duck, barbary duck
