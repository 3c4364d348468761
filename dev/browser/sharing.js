/** In place of the share sheet: text is shown for copying, and a photo is downloaded. */
export const sharing = {
  shareText: async (message) => prompt('A phone would open its share sheet with this:', message),

  async sharePhoto({ uri, headers }, name) {
    const href = URL.createObjectURL(await (await fetch(uri, { headers })).blob());
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
