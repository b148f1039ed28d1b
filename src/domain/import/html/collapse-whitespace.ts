const IRREGULAR_WHITESPACE = /[\s\u200b]{2,}|[^\S ]|\u200b/g;

export function collapseWhitespace(text: string): string {
  return text.trim().replace(IRREGULAR_WHITESPACE, ' ').trim();
}
