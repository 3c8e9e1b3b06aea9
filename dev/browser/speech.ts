import type { SpeechService } from '@/shared/services/speech';

declare global {
  interface Window {
    /** Every text that the app asked to have spoken, for end-to-end tests. */
    spokenTexts?: { text: string; language: string }[];
  }
}

const CHARACTER_DURATION_MS = 70;

/** Keeps time by itself, because a headless browser has no voices and reports no progress. */
export function createBrowserSpeech(): SpeechService {
  return {
    speak({ text, language, rate, onWord, onEnd }) {
      (window.spokenTexts ??= []).push({ text, language });
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), { lang: language, rate });
      speechSynthesis.speak(utterance);

      let characterIndex = 0;
      const timer = setInterval(() => {
        characterIndex += 1;
        if (text[characterIndex - 1] === ' ') onWord(characterIndex);
        if (characterIndex >= text.length && !speechSynthesis.speaking) {
          clearInterval(timer);
          onEnd('finished');
        }
      }, CHARACTER_DURATION_MS / rate);

      return {
        stop() {
          clearInterval(timer);
          speechSynthesis.cancel();
        },
      };
    },
  };
}
