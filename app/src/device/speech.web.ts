export const speak = (text: string): Promise<void> =>
  new Promise((resolve, reject) => {
    // A browser's other voices send the text to its maker.
    const voice = speechSynthesis.getVoices().find(({ localService, lang }) => localService && lang.startsWith('en'));
    if (!voice) return reject(new Error('errors.noVoice'));
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang });
    utterance.onend = () => resolve();
    utterance.onerror = ({ error }) =>
      ['interrupted', 'canceled'].includes(error) ? resolve() : reject(new Error(error));
    stopSpeaking();
    speechSynthesis.speak(utterance);
  });

export const stopSpeaking = (): void => speechSynthesis.cancel();

// Chromium starts loading its voices when they are first asked for.
globalThis.speechSynthesis?.getVoices();
