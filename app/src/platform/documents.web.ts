import type { Documents } from './documents-port.ts';
import { put } from './web/files.ts';

export const documents: Documents = {
  async choose() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    // Safari tells nothing of an input that is not in the page.
    document.body.append(input);
    await new Promise((resolve) => {
      for (const event of ['change', 'cancel']) input.addEventListener(event, resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.item(0) ?? null;
    return (
      file && {
        name: file.name,
        bytes: file.size,
        upload: (url, sending) => put(url, file, sending),
      }
    );
  },
  download: async (href) =>
    Object.assign(document.createElement('a'), { href, download: '' }).click(),
};
