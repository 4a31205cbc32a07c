import type { OcrScript } from '@/domain/settings';
import type { TextRecognizer } from '@/services/TextRecognizer';
import { NativeMedia } from '@modules/native-media';

import { toTopLeftRect } from './toTopLeftRect';

/** Primary language subtags. Latin has none, so that Vision detects the language. */
const SCRIPT_LANGUAGES: Record<OcrScript, string[]> = {
  latin: [],
  chinese: ['zh'],
  devanagari: ['hi', 'mr'],
  japanese: ['ja'],
  korean: ['ko'],
};

function selectLanguageTags(languageTags: string[], script: OcrScript): string[] {
  return languageTags.filter((tag) => SCRIPT_LANGUAGES[script].includes(tag.split('-')[0]));
}

export const textRecognizer: TextRecognizer = {
  async getSupportedScripts() {
    const languageTags = await NativeMedia.getRecognitionLanguages();
    return (Object.keys(SCRIPT_LANGUAGES) as OcrScript[]).filter(
      (script) => script === 'latin' || selectLanguageTags(languageTags, script).length > 0,
    );
  },

  async recognize(image, script) {
    const languageTags = selectLanguageTags(await NativeMedia.getRecognitionLanguages(), script);
    const observations = await NativeMedia.recognizeText(image.uri, languageTags);
    return observations.flatMap(({ text, ...box }) =>
      text ? [{ text, frame: toTopLeftRect(box) }] : [],
    );
  },
};
