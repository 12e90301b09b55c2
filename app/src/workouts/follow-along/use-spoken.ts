import { ownSettings } from '@coached/client/workouts/settings';
import { speak, stop } from 'expo-speech';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelected } from '../../sync/use-client.ts';

/** Says the words each time that they change, cutting the last ones short. */
export function useSpoken(words: string | undefined): void {
  const language = useTranslation().i18n.resolvedLanguage;
  const { speaks } = useSelected(ownSettings);
  useEffect(() => {
    if (!speaks || !words) return undefined;
    // With a session of its own, iOS lowers the music under the voice and does not stop it.
    speak(words, { language, useApplicationAudioSession: false });
    return () => void stop();
  }, [language, speaks, words]);
}
