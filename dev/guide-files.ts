import type { GuideFiles } from '@application/services/guide-services';

function openCache(): Promise<Cache> {
  return caches.open('guides');
}

/** Keeps downloads across reloads in the browser's Cache Storage; they outgrow localStorage. */
export const browserGuideFiles: GuideFiles = {
  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async readFile(name) {
    const response = await (await openCache()).match(`/${name}`);
    if (!response) throw new Error(`guide file "${name}" does not exist`);
    return response.text();
  },
  async writeFile(name, text) {
    await (await openCache()).put(`/${name}`, new Response(text));
  },
  async deleteFile(name) {
    await (await openCache()).delete(`/${name}`);
  },
};
