import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { OcrScript } from '@/domain/settings';
import type { TextRecognizer } from '@/services/TextRecognizer';

const ML_KIT_SCRIPTS: Record<OcrScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  devanagari: TextRecognitionScript.DEVANAGARI,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
};

const EMPTY_FRAME = { left: 0, top: 0, width: 0, height: 0 };

export const textRecognizer: TextRecognizer = {
  // The package bundles the model of every script.
  getSupportedScripts: async () => Object.keys(ML_KIT_SCRIPTS) as OcrScript[],

  async recognize(image, script) {
    const { blocks } = await TextRecognition.recognize(image.uri, ML_KIT_SCRIPTS[script]);
    return blocks.flatMap((block) =>
      block.lines.map((line) => {
        const { left, top, width, height } = line.frame ?? block.frame ?? EMPTY_FRAME;
        return {
          text: line.text,
          frame: {
            x: left / image.width,
            y: top / image.height,
            width: width / image.width,
            height: height / image.height,
          },
        };
      }),
    );
  },
};
