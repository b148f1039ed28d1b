- tags: [dairy]
  genericTerms: [milk]
  gramsPerCup: 244
  isLiquid: true
  foods:
    - milk, whole milk, skim milk, skimmed milk, semi-skimmed milk, low-fat milk, lowfat milk,
      nonfat milk, non-fat milk, fat-free milk, reduced-fat milk, full-fat milk, full-cream milk,
      cow milk, dairy milk, raw milk, uht milk, homogenized milk, toned milk, lactose-free milk,
      lactaid, fairlife, leche, doodh
    - goat milk
    - sheep milk, ewe's milk
    - buffalo milk
    - camel milk
    - chocolate milk
    - strawberry milk
    - terms: buttermilk, butter milk, cultured buttermilk, sour milk, soured milk, chaas
      gramsPerCup: 245
    - terms:
        kefir, milk kefir, filmjölk, laban, leben, amasi, fermented milk, cultured milk, acidophilus
        milk, ryazhenka, viili, piimä, ymer, lait ribot, kumis, matsoni, clabber
      gramsPerCup: 245
    - terms:
        evaporated milk, evaporated skim milk, evaporated whole milk, unsweetened condensed milk,
        carnation milk
      gramsPerCup: 252
      unitGrams: { can: 377 }

- tags: [dairy]
  gramsPerCup: 306
  foods:
    - terms:
        sweetened condensed milk, condensed milk, sweet condensed milk, condensed sweetened milk,
        eagle brand, milkmaid, lechera
      genericTerms: [milk]
      unitGrams: { can: 397 }
    - terms:
        milk powder, powdered milk, dry milk, dried milk, nonfat dry milk, non-fat dry milk, dry milk
        powder, nonfat dry milk powder, skim milk powder, skimmed milk powder, whole milk powder,
        full-cream milk powder, nido
      gramsPerCup: 120
    - terms: buttermilk powder, powdered buttermilk, dried buttermilk, dry buttermilk
      gramsPerCup: 120
    - terms: malted milk powder, malted milk, horlicks, ovaltine
      tags: [dairy, gluten]
      possibleTags: [soy]
      gramsPerCup: 140

- tags: [dairy]
  genericTerms: [cream]
  gramsPerCup: 238
  isLiquid: true
  foods:
    - heavy cream, heavy whipping cream, whipping cream, double cream, thickened cream, thick cream,
      light whipping cream, full-fat cream, pure cream, crème fleurette, panna fresca
    - terms: panna
      genericTerms: []
    - terms:
        cream, single cream, light cream, pouring cream, table cream, cooking cream, fresh cream,
        coffee cream, sweet cream, dairy cream, all-purpose cream, media crema, malai, elmlea
      genericTerms: []
    - terms: half-and-half, half n half, half-and-half cream, half cream, half half, 1/2 and 1/2, ½
        and ½
      gramsPerCup: 242
    - terms: coffee creamer, creamer, coffee mate, coffee whitener, vanilla creamer, french vanilla creamer, vanilla coffee creamer, french vanilla coffee creamer
      possibleTags: [soy]
      genericTerms: [creamer]

- tags: [dairy]
  genericTerms: [cream]
  gramsPerCup: 230
  foods:
    - terms: sour cream, soured cream, cultured cream, smetana, schmand, sourcream
      unitGrams: { container: 227 }
    - crème fraîche
    - mexican crema, crema, crema mexicana, crema agria
    - clotted cream, devonshire cream, devon cream, cornish cream, kaymak, ashta
    - terms:
        whipped cream, whipped heavy cream, chantilly, vanilla whipped cream, chantilly cream, crème chantilly, squirty
        cream, reddi wip
      gramsPerCup: 120
    - terms: whipped topping, cool whip, truwhip, whipped cream topping, coolwhip,
        whipped dessert topping, dessert topping
      gramsPerCup: 75
      unitGrams: { container: 227, tub: 227 }
      genericTerms: []
    - terms: whipped topping mix, dream whip
      genericTerms: []

# Untagged, so that a baby's milk is never replaced with a plant milk.
- gramsPerCup: 244
  isLiquid: true
  genericTerms: [milk]
  foods:
    - breast milk, breastmilk, human milk, expressed milk
    - terms: breast milk or formula, formula or breast milk, breastmilk or formula, formula or breastmilk
      possibleTags: [dairy, soy]
