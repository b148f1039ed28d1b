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
        lamb fillet, lamb rump, lamb backstrap, cannon of lamb, lamb chump, loin of lamb, fillet of
        lamb, barnsley chop, lamb noisette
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
    - mutton, sheep, ewe
    - goat meat, goat, goat shoulder, goat leg, cabrito, chevon, kid goat
    - venison, deer meat, venison steak, venison loin, backstrap, deer, roe deer, red deer, fallow
      deer, muntjac, stag
    - bison, buffalo meat, bison steak, buffalo, water buffalo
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
    - horse meat, horsemeat, horse
    - camel meat
    - bear meat
    - alligator
    - crocodile
    - frog leg, frog
    - turtle meat
    - game meat
    - yak meat
    - llama
    - alpaca
    - donkey
    - springbok
    - kudu
    - impala
    - wildebeest
    - guinea pig, cuy
    - muskox
    - beaver
    - possum
    - snake meat, rattlesnake
    - whale meat
    - seal meat
