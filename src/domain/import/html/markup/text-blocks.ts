import { Parser } from 'htmlparser2';

import { normalizeSpaces } from '../../line/clean-line';
import { createElement, ROOT_ELEMENT, type PageElement } from './page-element';

/** A run of text that a browser shows on a line or in a paragraph of its own. */
export interface TextBlock {
  text: string;
  /** The innermost element that contains all of the text. */
  element: PageElement;
  /** The depth of the innermost element that contains both this block and the previous one. */
  sharedDepth: number;
  /** True when every word is bold, italic or underlined. */
  isEmphasized: boolean;
}

/** These are half of a page's markup, and removing them costs less than tokenizing them. */
const UNUSED_ATTRIBUTE = / (?:href|src|srcset|sizes|style|alt|(?:data|aria)-[\w-]{1,40})="[^"<]*"/g;
const PUNCTUATION_ONLY = /^[\s:.*()-]*$/;

/** Reads the text of `markup` in document order. It streams, so nesting depth costs no stack. */
export function readTextBlocks(markup: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let openBlock: TextBlock | null = null;
  let openElement = ROOT_ELEMENT;
  // The outermost element that has been the open one since the last block began.
  let outermostElement = ROOT_ELEMENT;

  function appendText(text: string): void {
    if (openElement.isIgnored) return;
    if (openBlock) openBlock.text += text;
    if (!text.trim()) return;
    if (!openBlock) {
      openBlock = {
        text,
        element: openElement,
        sharedDepth: outermostElement.depth,
        isEmphasized: true,
      };
      blocks.push(openBlock);
      outermostElement = openElement;
    }
    openBlock.element = outermostElement;
    openBlock.isEmphasized &&= openElement.isEmphasized || PUNCTUATION_ONLY.test(text);
  }

  new Parser({
    onopentag(name, attributes) {
      openElement = createElement(name, attributes, openElement);
      if (openElement.isBlock) openBlock = null;
      // "1<sup>1</sup>/<sub>2</sub>" is 1 1/2, not 11/2.
      if (name === 'sup') appendText(' ');
      if (name === 'meta' && openElement.isBlock) appendText(attributes.content ?? '');
    },
    ontext: appendText,
    onclosetag() {
      if (openElement.isBlock) openBlock = null;
      openElement = openElement.parent ?? ROOT_ELEMENT;
      if (openElement.depth < outermostElement.depth) outermostElement = openElement;
    },
  }).end(markup.replace(UNUSED_ATTRIBUTE, ''));

  for (const block of blocks) block.text = normalizeSpaces(block.text);
  return blocks.filter((block) => block.text);
}
