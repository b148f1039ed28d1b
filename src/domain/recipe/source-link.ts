import { normalizeLink } from '@domain/import/link/normalize-link';

const HOST = /^https:\/\/(?:www\.)?([^/?#:]+)/;

/** Returns null unless `sourceUrl` is a web address, so that no other scheme is ever opened. */
export function getSourceLink(sourceUrl: string | null): { url: string; host: string } | null {
  const link = normalizeLink(sourceUrl ?? '');
  return link.isOk ? { url: link.value, host: HOST.exec(link.value)?.[1] ?? link.value } : null;
}
