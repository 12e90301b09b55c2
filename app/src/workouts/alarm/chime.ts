import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from './chime.mp3';

const loaded = once(() => createAudioPlayer(sound));

export function readyChime(): void {
  loaded();
}

/** Sounds over whatever else is playing, and stops none of it. */
export async function playChime(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await loaded().seekTo(0);
  loaded().play();
}
