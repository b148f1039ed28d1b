# Equipment that an ingredient list may hold and whose name includes a wheat food.
- foods:
    - angel food cake pan, angel food pan, angel cake pan, angel cake tin
    - yorkshire pudding tin, yorkshire pudding tray
    - cake turntable
    - flour sifter
    - cupcake holder, cupcake wrapper, cupcake paper, muffin holder, muffin wrapper, muffin paper
