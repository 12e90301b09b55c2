import { isThreadEvent, type LiveEvent } from '@coached/domain/sync/live';
import type { Connection } from '../api.ts';
import type { Store } from '../store/store.ts';
import type { Engine } from './engine.ts';
import { outbox } from './outbox.ts';
import { takeThreadEvent } from './pull.ts';
import { heldScopes } from './rows.ts';
import { keepSocketOpen, type OpenSocket } from './socket.ts';

const POLL_MS = 30_000;
const POLL_WITHOUT_SOCKET_MS = 5000;
const FIRST_RETRY_MS = 1000;

export interface Network extends Omit<Connection, 'account'> {
  openSocket: OpenSocket;
  isOnline(): boolean;
  /** Calls back when the connection changes, and when the app comes to the front. */
  onWake(listener: () => void): () => void;
}

export interface Running {
  /** Syncs now, and counts the time to the next round from this one. */
  nudge(): void;
  stop(): void;
}

interface Parts {
  engine: Engine;
  store: Store;
  network: Network & Connection;
  onEvent(event: LiveEvent): void;
  afterRound(): void;
}

/** Decides when to sync: on the socket's word, on waking, soon after a failure, and on a timer. */
export function keepInSync({ engine, store, network, onEvent, afterRound }: Parts): Running {
  const { view } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failedRounds = 0;
  let hasSocket = false;
  let stopped = false;

  function scheduleNext(): void {
    const isBehind =
      engine.status().contact !== 'online' ||
      outbox.all(view).some(({ delivery }) => delivery.state === 'pending');
    const pollMs = hasSocket ? POLL_MS : POLL_WITHOUT_SOCKET_MS;
    const delayMs = isBehind ? Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** failedRounds) : pollMs;
    if (!isBehind) failedRounds = 0;
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(() => {
      if (isBehind) failedRounds += 1;
      // With no socket to say what has changed, anything may have.
      if (!isBehind && !hasSocket) onEvent({ type: 'connected' });
      nudge();
    }, delayMs);
  }

  function nudge(): void {
    void engine
      .sync()
      .then(() => !stopped && afterRound())
      .finally(scheduleNext);
  }

  function connect(): () => void {
    return keepSocketOpen(network, {
      onOpen() {
        hasSocket = true;
        nudge();
      },
      onClose() {
        if (!hasSocket) return;
        hasSocket = false;
        scheduleNext();
      },
      onEvent(event) {
        if (event.type === 'moved' && heldScopes.one(view, event.scope)) nudge();
        if (isThreadEvent(event) && heldScopes.one(view, event.channel))
          takeThreadEvent(store, event).then((hasIt) => hasIt || nudge(), nudge);
        onEvent(event);
      },
    });
  }

  let disconnect = connect();
  const stopWaking = network.onWake(() => {
    // The socket may have died unnoticed, or be deep in its backoff.
    disconnect();
    disconnect = connect();
    failedRounds = 0;
    nudge();
  });
  nudge();

  return {
    nudge,
    stop() {
      stopped = true;
      clearTimeout(timer);
      stopWaking();
      disconnect();
    },
  };
}
