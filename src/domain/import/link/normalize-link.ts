import { createFailure, createSuccess, type Result } from '@domain/result';

import { findLinks, hasWebScheme } from './find-links';

const HOST_AND_PATH = /^([\p{L}\d][\p{L}\d.-]*)(:\d{1,5})?([/?#].*)?$/u;
const HTTP_PORT = ':80';

/**
 * Returns the HTTPS URL of the link in `text`. A link with a scheme wins over a bare host.
 * The `URL` class is not used, because React Native's does not validate or normalize as Node's does.
 */
export function normalizeLink(text: string): Result<string, 'no-link' | 'unsupported-scheme'> {
  const links = findLinks(text);
  const link = links.find(hasWebScheme) ?? links.find(({ scheme }) => scheme !== null) ?? links[0];
  if (!link) return createFailure('no-link');
  if (link.scheme !== null && !hasWebScheme(link)) return createFailure('unsupported-scheme');

  const [, host, port = '', path = ''] = HOST_AND_PATH.exec(link.address) ?? [];
  if (!host) return createFailure('no-link');
  return createSuccess(`https://${host.toLowerCase()}${port === HTTP_PORT ? '' : port}${path}`);
}
