import type { TextRecognizer } from '@/services/TextRecognizer';

import type { FakeEnvironment } from './fakeEnvironment';
import { getSampleLines } from './samplePage';
import { simulateOutcome } from './scenario';

export interface FakeTextRecognizer extends TextRecognizer {
  state: { recognitionCount: number };
}

/** Reads the sheet that `scenario.sheet` names at the time of the call, whatever the image. */
export function createFakeTextRecognizer({ scenario }: FakeEnvironment): FakeTextRecognizer {
  const state = { recognitionCount: 0 };
  return {
    state,
    getSupportedScripts: async () => ['latin', 'chinese', 'devanagari', 'japanese', 'korean'],
    async recognize() {
      state.recognitionCount++;
      await simulateOutcome(scenario.ocr, 'text recognizer');
      if (scenario.ocr === 'empty') return [];
      const repeatCount = scenario.ocr === 'long' ? 100 : 1;
      // Reversed, because real recognizers do not return lines in reading order.
      return getSampleLines(scenario.sheet)
        .map((line) => ({
          ...line,
          text: Array(repeatCount).fill(line.text).join(' '),
        }))
        .reverse();
    },
  };
}
