interface PageParts {
  jsonLdTexts: string[];
  /** The page without scripts, styles, drawings and comments, which are most of its bytes. */
  markup: string;
}

const OPAQUE_START = /<(?:!--|(script|style|svg|noscript)(?=[\s>])([^<>]*)>)/gi;

/** Separates a page's JSON-LD from its markup by string search, without parsing it. */
export function splitPage(html: string): PageParts {
  const jsonLdTexts: string[] = [];
  const markupParts: string[] = [];
  // Searching again for an end tag that is absent would take quadratic time.
  const absentEndTags = new Set<string>();
  const startPattern = new RegExp(OPAQUE_START);
  let position = 0;
  for (let match = startPattern.exec(html); match; match = startPattern.exec(html)) {
    const [, tagName, attributes = ''] = match;
    const endTag = tagName ? `</${tagName}` : '-->';
    if (attributes.endsWith('/') || absentEndTags.has(endTag)) continue;
    const endIndex = html.indexOf(endTag, tagName ? startPattern.lastIndex : match.index);
    if (endIndex < 0) {
      absentEndTags.add(endTag);
      continue;
    }
    if (isJsonLdScript(attributes)) jsonLdTexts.push(html.slice(startPattern.lastIndex, endIndex));
    markupParts.push(html.slice(position, match.index));
    position = html.indexOf('>', endIndex) + 1 || html.length;
    startPattern.lastIndex = position;
  }
  markupParts.push(html.slice(position));
  return { jsonLdTexts, markup: markupParts.join('') };
}

/** Some template engines write the "+" of "application/ld+json" as an entity. */
function isJsonLdScript(attributes: string): boolean {
  return /ld(?:\+|&#x2b;|&#43;|&plus;)json/i.test(attributes);
}
