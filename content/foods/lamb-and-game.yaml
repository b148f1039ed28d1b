- tags: [meat]
  genericTerms: [lamb, meat]
  gramsPerCup: 225
  foods:
    - terms:
        lamb, lamb shoulder, shoulder of lamb, lamb neck, lamb neck fillet, lamb stew meat, lamb
        meat, hogget
      genericTerms: [meat]
    - ground lamb, lamb mince, minced lamb, mutton mince, ground mutton
    - terms:
        lamb chop, lamb loin chop, lamb rib chop, lamb cutlet, lamb steak, lamb leg steak, lamb loin,
        lamb fillet, lamb rump, lamb backstrap
      pieceGrams: 100
    - leg of lamb, lamb leg
    - rack of lamb, lamb rack
    - lamb shank
    - lamb breast, lamb rib
    - saddle of lamb

- tags: [meat]
  genericTerms: [meat]
  gramsPerCup: 225
  foods:
    - mutton
    - goat meat, goat, goat shoulder, goat leg, cabrito, chevon
    - venison, deer meat, venison steak, venison loin, backstrap
    - bison, buffalo meat, bison steak
    - elk
    - moose
    - caribou, reindeer
    - antelope
    - kangaroo
    - ostrich
    - emu
    - ground venison, venison mince
    - ground bison, ground buffalo
    - ground elk
    - wild boar, boar
    - rabbit
    - hare
    - squirrel
    - horse meat, horsemeat
    - camel meat
    - bear meat
    - alligator
    - crocodile
    - frog leg
    - turtle meat
    - game meat
