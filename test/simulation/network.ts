import type { Random } from '@coached/dev/random';

export type Send = (url: string, request: RequestInit) => Promise<Response>;

/** A network that drops, repeats, delays and reorders requests, and loses replies, until it is mended. */
export function unreliableNetwork(random: Random, send: Send) {
  const delayed: (() => Promise<unknown>)[] = [];
  let isBad = false;

  return {
    async fetch(url: string, request: RequestInit): Promise<Response> {
      const deliver = () => send(url, { ...request, signal: null });
      const deliverUnheard = () => deliver().then((response) => response.arrayBuffer());
      const fault =
        isBad && random.chance(0.3)
          ? random.pick(['drop', 'delay', 'repeat', 'loseReply', 'badGateway'])
          : 'none';
      if (fault === 'delay' || fault === 'repeat') delayed.push(deliverUnheard);
      if (fault === 'loseReply') await deliverUnheard();
      if (fault === 'badGateway') return new Response('', { status: 502 });
      if (fault === 'none' || fault === 'repeat') return deliver();
      throw new Error('The request timed out');
    },
    /** Lets one of the held requests through, out of its order. */
    async deliverOneLate() {
      await delayed.splice(random.integer(0, delayed.length), 1)[0]?.();
    },
    turnBad: () => void (isBad = true),
    async mend() {
      isBad = false;
      for (const deliver of delayed.splice(0).toReversed()) await deliver();
    },
  };
}
