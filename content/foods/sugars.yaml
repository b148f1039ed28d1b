- genericTerms: [sugar]
  gramsPerCup: 200
  foods:
    - granulated sugar, sugar, white sugar, granulated white sugar, cane sugar, beet sugar, table sugar, evaporated cane juice, sucrose
    - superfine sugar, caster sugar, castor sugar, golden caster sugar, baker's sugar, berry sugar
    - terms: brown sugar, light brown sugar, soft brown sugar, light brown soft sugar, golden brown sugar
      gramsPerCup: 220
    - terms: dark brown sugar, dark brown soft sugar
      genericTerms: [brown sugar, sugar]
      gramsPerCup: 220
    - terms: muscovado sugar, muscovado, barbados sugar, molasses sugar, black sugar
      gramsPerCup: 220
    - terms: powdered sugar, confectioners sugar, icing sugar, confectionery sugar, icing mixture
      gramsPerCup: 120
    - turbinado sugar, turbinado, demerara sugar, demerara, raw sugar, coarse sugar
    - sanding sugar, sparkling sugar, pearl sugar, decorating sugar, colored sugar
    - terms: coconut sugar, coconut palm sugar
      gramsPerCup: 160
    - palm sugar, gula melaka, gula jawa
    - jaggery, gur, jaggery powder
    - piloncillo, panela, rapadura, sucanat
    - rock sugar, rock candy, sugar cubes, mishri
    - maple sugar, date sugar
    - vanilla sugar
    - cinnamon sugar
    - jam sugar, preserving sugar
- foods:
    - sweetener, sugar substitute, artificial sweetener, granulated sweetener, powdered sweetener, stevia, liquid stevia, erythritol, xylitol, allulose, monk fruit sweetener, monk fruit, monkfruit, sucralose, splenda, swerve, truvia, aspartame, isomalt
    - dextrose, fructose
