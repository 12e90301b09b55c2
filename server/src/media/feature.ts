import { MEDIA_FOLDER } from '@coached/content/media';
import { BUNDLED_MEDIA_PATH } from '@coached/domain/media/bundled';
import serveStatic from '@fastify/static';
import type { Feature } from '../feature.ts';

export const media: Feature = {
  async mount(http) {
    await http.register(serveStatic, {
      root: MEDIA_FOLDER,
      prefix: BUNDLED_MEDIA_PATH,
      maxAge: '1d',
      decorateReply: false,
    });
  },
};
