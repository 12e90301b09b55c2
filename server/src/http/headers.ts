import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings.ts';

const PERMISSIONS = 'camera=(self), microphone=(self), geolocation=(), payment=(), usb=()';

export function addHeaders(http: FastifyInstance, settings: Settings): void {
  // Fastify's own plugin for it would work the headers out again for each request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        baseUri: ["'none'"],
        fontSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Files that are kept on the device are read through blob: URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: [
          "'self'",
          'blob:',
          settings.publicUrl.replace(/^http/, 'ws'),
          ...(settings.sentry ? [new URL(settings.sentry.dsn).origin] : []),
        ],
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) => {
    void reply.header('permissions-policy', PERMISSIONS).header('x-request-id', request.id);
    secure(request.raw, reply.raw, () => done());
  });
}
