import type { WatchLink } from '@coached/client/devices/watch';

/** Reaches the watch face on /dev. Like the real link, it is late and delivers everything twice. */
export function createStandInWatchLink(serverUrl: string, pollMs = 1000): WatchLink {
  let plan: string | undefined;

  async function exchange(): Promise<string[]> {
    if (!plan) return [];
    const response = await fetch(`${serverUrl}/dev/watch`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: plan,
    });
    return response.status === 200 ? Array<string>(2).fill(await response.text()) : [];
  }

  return {
    isInstalled: async () => true,
    send(json) {
      plan = json;
    },
    onPost(listener) {
      const timer = setInterval(
        () =>
          void exchange().then(
            (posts) => posts.forEach(listener),
            () => {},
          ),
        pollMs,
      );
      return () => clearInterval(timer);
    },
  };
}
