import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Chime } from '../platform.ts';
import sound from './chime.mp3';

const loaded = once(() => createAudioPlayer(sound));

function ready(): void {
  loaded();
}

async function play(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await loaded().seekTo(0);
  loaded().play();
}

export const chime: Chime = { ready, play };
