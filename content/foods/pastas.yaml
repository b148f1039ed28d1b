- tags: [gluten]
  genericTerms: [pasta, noodles]
  gramsPerCup: 100
  unitGrams: { package: 454, box: 454, packet: 500 }
  foods:
    - terms: pasta, dried pasta, short pasta, long pasta, small pasta, pasta shapes, pasta noodles,
        whole wheat pasta, wholemeal pasta, wholewheat pasta, spelt pasta, semolina pasta, fresh
        spaghetti, fresh linguine, fresh bucatini, fresh penne, fresh rigatoni, fresh fusilli
      possibleTags: [eggs]
    - spaghetti, spaghetti noodles, spaghetti pasta, spaghettini, spaghettoni, thin spaghetti, whole
      wheat spaghetti, bucatini, perciatelli, angel hair, angel hair pasta, capellini, fedelini,
      pici, bigoli, spagetti, vermicelli pasta
    - linguine, linguini, linguine pasta, linguine noodles, bavette pasta, trenette
    - terms: fettuccine, fettuccini, fettucine, fettuccine pasta, fettuccine noodles, tagliatelle,
        tagliatelle pasta, pappardelle, pappardelle pasta, tagliolini, taglierini, mafaldine,
        mafalda, reginette, tonnarelli, fetuccine, fettucini, spinach fettuccine, spinach fettuccine
        pasta, spinach tagliatelle
      possibleTags: [eggs]
    - terms: macaroni, elbow macaroni, elbow pasta, elbow noodles, macaroni noodles, macaroni pasta,
        elbow macaroni noodles, elbow macaroni pasta, elbows, maccheroni, cavatappi, cavatappi
        pasta, cellentani, chifferi, pipe rigate
      gramsPerCup: 110
    - penne, penne pasta, penne rigate, penne noodles, whole wheat penne, pennette, mostaccioli,
      ziti, ziti pasta, ziti noodles
    - rigatoni, rigatoni pasta, rigatoni noodles, mezzi rigatoni, mezze maniche, tortiglioni,
      paccheri, calamarata
    - fusilli, fusilli pasta, rotini, rotini pasta, spiral pasta, pasta spirals, corkscrew pasta,
      gemelli, gemelli pasta, casarecce, trofie, strozzapreti, radiatori, rotelle, campanelle,
      gigli, busiate, trottole, creste di gallo, cascatelli, fusilloni, sedani, lumaconi, gramigna,
      riccioli
    - farfalle, farfalle pasta, bow tie pasta, bowtie pasta, bow ties, farfalline
    - pasta shells, shell pasta, conchiglie, conchigliette, small shells, medium shells, shell
      macaroni, orecchiette, orecchiette pasta, cavatelli, lumache, gnocchetti, malloreddus,
      seashell pasta
    - terms: orzo, orzo pasta, risoni, kritharaki
      gramsPerCup: 180
    - terms:
        ditalini, ditalini pasta, ditali, tubetti, tubettini, tubatini, maccheroncini, pastina, stelline, acini di pepe, anelli,
        anelletti, alphabet pasta, soup pasta, fideo
      gramsPerCup: 140
      possibleTags: [eggs]
    - terms: lasagna noodles, lasagna sheets, lasagne sheets, lasagne noodles, lasagna, lasagne,
        lasagna pasta, no-boil lasagna noodles, oven-ready lasagna noodles, pasta sheets
      possibleTags: [eggs]
      pieceGrams: 25
      unitGrams: { sheet: 25, package: 454, box: 454 }
    - terms: cannelloni, cannelloni tubes, manicotti, manicotti shells, cannelloni pasta, manicotti
        pasta, manicotti noodles, manicotti tubes
      possibleTags: [eggs]
      pieceGrams: 16
      unitGrams: { package: 227, box: 227 }
    - terms: jumbo shells, jumbo pasta shells, jumbo shell pasta, giant pasta shells, conchiglioni
      possibleTags: [eggs]
      pieceGrams: 9
      unitGrams: { package: 340, box: 340 }
    - terms: fresh pasta, egg pasta, fresh egg pasta, egg tagliatelle, egg pappardelle, egg
        fettuccine, garganelli, tajarin, maltagliati, egg linguine, fresh fettuccine, fresh
        tagliatelle, fresh pappardelle
      tags: [gluten, eggs]
    - terms: fresh lasagna sheets, fresh lasagne sheets, fresh lasagna noodles, fresh pasta sheets,
        egg lasagne sheets
      tags: [gluten, eggs]
      pieceGrams: 40
      unitGrams: { sheet: 40 }
    - terms: pasta dough
      tags: [gluten, eggs]
    - terms: squid ink pasta, squid ink spaghetti, squid ink linguine
      tags: [gluten, shellfish]
      possibleTags: [eggs]
    - terms: tortellini, tortelloni, cappelletti, spinach tortellini, tortellini pasta
      tags: [gluten, eggs]
      possibleTags: [dairy, meat, nuts]
    - terms: ravioli, agnolotti, mezzelune, filled pasta, stuffed pasta, mushroom ravioli, spinach
        ravioli, butternut squash ravioli
      tags: [gluten, eggs]
      possibleTags: [dairy, meat, nuts]
    - terms: cheese tortellini, ricotta tortellini, cheese-filled tortellini, cheese tortelloni,
        spinach cheese tortellini, spinach and ricotta tortellini
      tags: [gluten, eggs, dairy]
      possibleTags: [meat]
    - terms: cheese ravioli, ricotta ravioli, cheese-filled ravioli, spinach and ricotta ravioli
      tags: [gluten, eggs, dairy]
      possibleTags: [meat]
    - terms: macaroni and cheese, mac and cheese, macaroni cheese
      tags: [gluten, dairy]
    - terms: gnocchi, potato gnocchi
      possibleTags: [eggs, dairy]
      gramsPerCup: 150
- genericTerms: [pasta, noodles]
  gramsPerCup: 100
  foods:
    - terms: gluten-free pasta, gf pasta, corn pasta, quinoa pasta, cassava pasta
      possibleTags: [eggs]
    - gluten-free spaghetti
    - gluten-free linguine
    - terms: gluten-free fettuccine
      possibleTags: [eggs]
    - terms: gluten-free macaroni
      gramsPerCup: 110
    - gluten-free penne
    - gluten-free rigatoni
    - terms: gluten-free orzo
      gramsPerCup: 180
    - brown rice pasta, rice pasta, brown rice spaghetti, rice spaghetti, rice penne, rice fusilli,
      rice macaroni
    - chickpea pasta, banza, chickpea penne, chickpea fusilli, chickpea rotini, chickpea spaghetti
    - lentil pasta, red lentil pasta, lentil penne, lentil fusilli, lentil rotini, lentil spaghetti
    - terms: edamame pasta, soybean pasta, edamame spaghetti
      tags: [soy]
    - terms: gluten-free lasagna noodles, gluten-free lasagne sheets
      possibleTags: [eggs]
      pieceGrams: 25
      unitGrams: { sheet: 25 }
    - terms: gluten-free cannelloni, gluten-free manicotti
      possibleTags: [eggs]
      pieceGrams: 16
    - terms: gluten-free jumbo shells
      pieceGrams: 9
      possibleTags: [eggs]
    - terms: gluten-free gnocchi
      possibleTags: [eggs, dairy]
      gramsPerCup: 150
    - terms: cauliflower gnocchi
      possibleTags: [gluten, eggs]
    - terms: gluten-free tortellini
      tags: [eggs]
      possibleTags: [dairy, meat, soy, nuts]
    - terms: gluten-free ravioli
      tags: [eggs]
      possibleTags: [dairy, meat, soy, nuts]
    - terms: vegan tortellini
      tags: [gluten]
      possibleTags: [soy, nuts]
    - terms: vegan ravioli
      tags: [gluten]
      possibleTags: [soy, nuts]
    - terms: egg-free fettuccine
      tags: [gluten]
    - terms: egg-free lasagna noodles
      tags: [gluten]
      pieceGrams: 25
      unitGrams: { sheet: 25 }
# The pasta's own line carries the tags of its cooking water.
- gramsPerCup: 237
  isLiquid: true
  foods:
    - pasta water, pasta cooking water, pasta cooking liquid, noodle water, noodle cooking water
