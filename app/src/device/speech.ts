import { speak as say, stop } from 'expo-speech';

/** Reads text aloud, in place of anything being read. Resolves when it ends or is stopped. */
export async function speak(text: string): Promise<void> {
  await stop();
  await new Promise<void>((resolve, reject) =>
    say(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject }),
  );
}

export const stopSpeaking = (): void => void stop();
