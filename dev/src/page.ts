import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';

/** One section of the page at /dev. */
export interface Panel {
  title: string;
  /** Escape whatever did not come from the code. */
  html(): string | Promise<string>;
}

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; background: light-dark(#f5f6f4, #0d110f); }
  section { margin: 1rem 0; padding: 0.25rem 1.25rem 1rem; border-radius: 16px; background: light-dark(#fff, #171d1a); }
  a { color: light-dark(#0b7a55, #4ade9e); font-weight: 600; }
  button, input { font: inherit; margin: 2px 0; padding: 6px 12px; }
  pre { white-space: pre-wrap; font: inherit; margin: 0; }
  article + article { border-top: 1px solid light-dark(#e1e5e1, #2a332e); margin-top: 1rem; }`;

export function htmlPage(title: string, body: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <style>${STYLE}</style>
      <main><h1>${title}</h1>${body}</main>
    </html>`;
}

/** Serves a panel's buttons, each of which posts to a path and comes back to the page. */
export function mountButtons(
  http: FastifyInstance,
  path: string,
  press: (params: Record<string, string>) => unknown,
): void {
  void http.register(async (own) => {
    await own.register(formbody);
    own.post<{ Params: Record<string, string> }>(path, async ({ params }, reply) => {
      await press(params);
      return reply.redirect('/dev');
    });
  });
}

export function mountDevPage(http: FastifyInstance, panels: Panel[]): void {
  http.get('/dev', async (_, reply) => {
    const sections = await Promise.all(
      panels.map(
        async (panel) => `<section><h2>${panel.title}</h2>${await panel.html()}</section>`,
      ),
    );
    void reply.type('text/html; charset=utf-8');
    return htmlPage('Coached in development', `<a href="/">Open the app</a>${sections.join('')}`);
  });
}
