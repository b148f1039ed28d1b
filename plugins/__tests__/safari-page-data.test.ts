/**
 * @jest-environment jsdom
 * @jest-environment-options {"url": "https://recipe.example/toast"}
 */
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { RECIPE_HTML } from '@test/fakes/import-services';

const SCRIPT = readFileSync(require.resolve('../safari-page-data.js'), 'utf8');

function sharePage(html: string) {
  document.documentElement.innerHTML = html;
  const metas = { spoonswapPageUrl: '', spoonswapPageHtml: '' };
  runInNewContext(SCRIPT, { document, metas });
  return metas;
}

it("passes the page's structured recipe along", () => {
  const { spoonswapPageHtml } = sharePage(RECIPE_HTML);

  expect(spoonswapPageHtml).toContain(RECIPE_HTML);
});

it('keeps visible text, and drops scripts and form fields', () => {
  const { spoonswapPageHtml } = sharePage(
    '<p>2 eggs</p><script>track()</script><input value="secret">',
  );

  expect(spoonswapPageHtml).toBe('<html><head></head><body><p>2 eggs</p></body></html>');
});

it('leaves the open page as it was', () => {
  sharePage('<p>2 eggs</p><input>');

  expect(document.body.innerHTML).toBe('<p>2 eggs</p><input>');
});

it('passes only the structured data of a very large page', () => {
  const { spoonswapPageHtml } = sharePage(`${RECIPE_HTML}<p>${'.'.repeat(1_000_000)}</p>`);

  expect(spoonswapPageHtml).toBe(RECIPE_HTML);
});

it("passes the page's own address, not its base address", () => {
  expect(sharePage('<base href="/">').spoonswapPageUrl).toBe('https://recipe.example/toast');
});
