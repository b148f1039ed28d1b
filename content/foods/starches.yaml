- genericTerms: [starch]
  foods:
    - terms: cornstarch, corn starch, cornflour, corn flour, maize starch, maizena
      gramsPerCup: 128
    - cornstarch slurry, cornflour slurry
    - terms: arrowroot, arrowroot starch, arrowroot powder, arrowroot flour
      gramsPerCup: 128
    - terms: potato starch, katakuriko
      gramsPerCup: 152
    - terms: tapioca starch, tapioca flour, cassava starch, polvilho
      gramsPerCup: 113
    - terms: quick-cooking tapioca, instant tapioca, minute tapioca, tapioca
      gramsPerCup: 152
    - tapioca pearls, boba, boba pearls, sago, sabudana
    - sweet potato starch
    - mung bean starch, rice starch, water chestnut starch
    - kuzu, kudzu, kudzu starch
    - clearjel, clear jel, modified cornstarch
    - terms: starch, modified starch, modified food starch
      possibleTags: [gluten]
- foods:
    - terms: xanthan gum, xanthan, xantham gum
      gramsPerCup: 145
    - terms: guar gum
      gramsPerCup: 145
    - terms: psyllium husk, psyllium, whole psyllium husk, isabgol
      gramsPerCup: 80
    - terms: psyllium husk powder, psyllium powder, ground psyllium
      gramsPerCup: 145
    - gum arabic, acacia gum, locust bean gum, gellan gum, gum tragacanth, tylose, tylose powder, methylcellulose
    - pectin, fruit pectin, liquid pectin, sure-jell
    - konjac powder, konjac flour, glucomannan
    - maltodextrin, inulin
    - sunflower lecithin
    - terms: soy lecithin, soya lecithin
      tags: [soy]
    - terms: lecithin
      possibleTags: [soy, eggs]
