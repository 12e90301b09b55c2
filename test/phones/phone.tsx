import { randomBytes } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { App } from '@coached/app/src/app.tsx';
import type { Platform } from '@coached/app/src/platform/platform.ts';
import { openSqliteStorage } from '@coached/client/storage/sqlite';
import type { Subject } from '@coached/domain/notifications/notification';
import { toInstant } from '@coached/domain/time/instant';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { newDisk } from '../harness/device.ts';
import { newFiles } from '../harness/files.ts';
import type { Showroom } from '../harness/showroom.ts';

export const world: Showroom = JSON.parse(process.env.WORLD ?? '');

/** Node's own, from outside the sandbox. Expo's `fetch` has no native half here. */
const { fetch, WebSocket } = runInThisContext('globalThis');

async function nothing() {}

const linkListeners = new Set<(url: string) => void>();

/** Starts the app as this person, on a phone whose every port is a stand-in. */
export async function launch(
  person: keyof Showroom['accounts'] | null,
  { tapped, link }: { tapped?: Subject; link?: string } = {},
) {
  let offsetMs = world.clockOffsetMs;
  const wakers = new Set<() => void>();
  const scheduling = { schedule: nothing, cancel: nothing };
  const platform: Platform = {
    clock: () => toInstant(Date.now() + offsetMs),
    randomBytes,
    transport: 'token',
    network: {
      serverUrl: world.serverUrl,
      fetch,
      openSocket: (url, headers) => new WebSocket(url, { headers }),
      isOnline: () => true,
      onWake(listener) {
        wakers.add(listener);
        return () => wakers.delete(listener);
      },
    },
    savedAccount: { read: async () => person && world.accounts[person], write: nothing },
    openStorage: () => openSqliteStorage(newDisk()),
    openFiles: () => newFiles(fetch),
    pictures: {
      take: async () => null,
      choose: async () => null,
      isCameraDenied: async () => false,
    },
    chime: { ready() {}, play: nothing },
    links: {
      opening: () => link ?? null,
      forget() {},
      onOpen(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    openConsentPage: nothing,
    notifications: {
      ...scheduling,
      permission: async () => 'default',
      requestPermission: nothing,
      pushAddress: async () => ({ service: 'fcm', to: 'token', keys: null }),
      onOpen(listener) {
        if (tapped) listener(tapped);
        return () => {};
      },
      alarms: {
        ...scheduling,
        scheduledIds: async () => [],
        areOnTime: async () => true,
        askToBeOnTime: nothing,
      },
    },
  };
  await render(<App platform={platform} />);
  return {
    /** No timer runs meanwhile, as none does in the background. */
    comeBackAfter(ms: number) {
      offsetMs += ms;
      return act(() => wakers.forEach((wake) => wake()));
    },
  };
}

/** As when a link is opened while the app runs. */
export async function openLink(path: string) {
  await screen.findByLabelText('Main', { includeHiddenElements: true });
  await act(() => [...linkListeners].forEach((listener) => listener(`coached://${path}`)));
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
}

export function pressAndroidBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
