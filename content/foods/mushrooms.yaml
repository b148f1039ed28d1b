- genericTerms: [mushrooms]
  gramsPerCup: 70
  foods:
    - terms: mushroom, button mushroom, white mushroom, cremini, crimini, cremini mushroom, chestnut
        mushroom, baby bella, baby bella mushroom
      pieceGrams: 18
    - terms: portobello mushroom, portobello, portabella, portobello cap, portobello mushroom cap,
        portobello steak, field mushroom
      pieceGrams: 84
    - terms: shiitake mushroom, shiitake, fresh shiitake mushroom, shitake, shitake mushroom,
        shiitake cap, shiitake mushroom cap
      pieceGrams: 19
    - terms: king oyster mushroom, king trumpet mushroom, eryngii
      pieceGrams: 90
    - oyster mushroom
    - enoki, enoki mushroom
    - shimeji, beech mushroom
    - maitake, hen of the woods
    - chicken of the woods
    - lobster mushroom
    - lion's mane, lion's mane mushroom
    - chanterelle, girolle
    - morel
    - porcini, porcini mushroom, cep
    - wild mushroom, mixed mushrooms
    - straw mushroom
    - wood ear, wood ear mushroom, cloud ear, black fungus

- genericTerms: [mushrooms]
  gramsPerCup: 30
  foods:
    - terms: dried shiitake mushroom, dried shiitake
      pieceGrams: 4
    - dried porcini, dried porcini mushroom
    - dried mushroom

- foods:
    - terms: mushroom powder, porcini powder, shiitake powder
      gramsPerCup: 96
    - black truffle, white truffle
- foods:
    - summer truffle, winter truffle, burgundy truffle, truffle shavings, fresh truffle
    - terms: truffle
      possibleTags: [dairy, soy, nuts]
    - terms: truffle paste, truffle sauce
      possibleTags: [dairy, fish, nuts]
    - champignon
    - boletus, bolete, penny bun
    - black trumpet, horn of plenty
    - matsutake
    - nameko
    - pioppino
    - blewit
    - milk cap, saffron milk cap
    - hedgehog mushroom, pied de mouton
    - puffball
    - snow fungus
    - reishi
    - chaga
    - cordyceps
    - huitlacoche
    - honey fungus, honey mushroom
    - beefsteak fungus
    - abalone mushroom
    - fungus
