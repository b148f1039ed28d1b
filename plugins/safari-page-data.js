// Runs in Safari on the page being shared, inside expo-share-intent's preprocessor, which passes
// `metas` to the app. src/infrastructure/import/incoming-shares.ts reads the two keys.
/* global metas */

// The share travels through UserDefaults, which refuses a value of about 4 MB.
const MAX_HTML_LENGTH = 1000000;
const JSON_LD_SELECTOR = 'script[type*="ld+json"]';
const UNUSED_SELECTOR = 'script, style, link, svg, noscript, iframe, img, source, input, textarea';

const jsonLdHtml = Array.from(
  document.querySelectorAll(JSON_LD_SELECTOR),
  (script) => script.outerHTML,
).join('');

// An inert document keeps the copy from loading images or running custom elements.
const pageCopy = document.implementation
  .createHTMLDocument()
  .importNode(document.documentElement, true);
pageCopy.querySelectorAll(UNUSED_SELECTOR).forEach((element) => element.remove());

// The library reports `document.baseURI`, which a <base> element points at another page.
metas.spoonswapPageUrl = document.URL;
metas.spoonswapPageHtml =
  [jsonLdHtml + pageCopy.outerHTML, jsonLdHtml].find((html) => html.length <= MAX_HTML_LENGTH) ??
  '';
