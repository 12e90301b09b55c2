import { once } from 'es-toolkit';
import type { Chime } from '../platform.ts';

// Web Audio and not an audio element, which would stop a phone's music.

const NOTES_HZ = [880, 1320];
const APART_SECONDS = 0.2;
const RING_SECONDS = 0.6;
/** Starting audio is slow, so it waits until the tap has been answered. Safari allows a second. */
const AFTER_TAP_MS = 300;

const audio = once(() => new AudioContext());

function ready(): void {
  setTimeout(() => void audio().resume(), AFTER_TAP_MS);
}

async function play(): Promise<void> {
  const context = audio();
  if (context.state !== 'running') return;
  for (const [index, frequency] of NOTES_HZ.entries()) {
    const start = context.currentTime + index * APART_SECONDS;
    const tone = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context);
    volume.gain
      .setValueAtTime(0.4, start)
      .exponentialRampToValueAtTime(0.005, start + RING_SECONDS);
    tone.connect(volume).connect(context.destination);
    tone.start(start);
    tone.stop(start + RING_SECONDS);
  }
}

export const chime: Chime = { ready, play };
