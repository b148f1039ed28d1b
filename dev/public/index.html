<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Spoonswap</title>
    <style>
      html {
        height: 100%;
        background: #cfd8cb;
      }
      /* A phone-width column. The transform makes it the containing block of sheets too. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Text inputs as on a phone: no focus ring, and a multiline input grows with its text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      [tabindex='-1'] {
        outline: none;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, a list renders every row. */
      #root div[style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
