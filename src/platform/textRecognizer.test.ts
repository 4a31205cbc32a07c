import { NativeModules } from 'react-native';

import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';

import { textRecognizer as androidRecognizer } from './textRecognizer.android';
import { textRecognizer as iosRecognizer } from './textRecognizer.ios';

jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);
jest.mock('@react-native-ml-kit/text-recognition', () => {
  jest.requireActual('react-native').NativeModules.TextRecognition = { recognize: jest.fn() };
  return jest.requireActual('@react-native-ml-kit/text-recognition');
});

const IMAGE = { uri: 'file:///page.jpg', width: 1000, height: 2000 };
const EXPECTED_LINES = [{ text: 'Rent', frame: { x: 0.25, y: 0.125, width: 0.5, height: 0.25 } }];

describe('textRecognizer on iOS', () => {
  test('lists the scripts of the languages that Vision supports', async () => {
    expect(await iosRecognizer.getSupportedScripts()).toEqual([
      'latin',
      'chinese',
      'japanese',
      'korean',
    ]);
  });

  test.each([
    ['latin', []],
    ['chinese', ['zh-Hans', 'zh-Hant']],
  ])('requests the languages of the %s script', async (script, expectedTags) => {
    await iosRecognizer.recognize(IMAGE, script);
    expect(NativeMedia.recognizeText).toHaveBeenLastCalledWith(IMAGE.uri, expectedTags);
  });

  test('moves the origin to the top left and omits lines without text', async () => {
    const box = { x: 0.25, y: 0.625, width: 0.5, height: 0.25 };
    NativeMedia.recognizeText.mockResolvedValueOnce([
      { text: 'Rent', ...box },
      { text: null, ...box },
    ]);
    expect(await iosRecognizer.recognize(IMAGE, 'latin')).toEqual(EXPECTED_LINES);
  });
});

describe('textRecognizer on Android', () => {
  const { recognize } = NativeModules.TextRecognition;
  const frame = { left: 250, top: 250, width: 500, height: 500 };

  test.each([
    ['its own frame', { lines: [{ text: 'Rent', frame }] }],
    ['the frame of its block when it has none', { frame, lines: [{ text: 'Rent' }] }],
  ])('normalizes a line by %s', async (_name, block) => {
    recognize.mockResolvedValueOnce({ blocks: [block] });
    expect(await androidRecognizer.recognize(IMAGE, 'korean')).toEqual(EXPECTED_LINES);
    expect(recognize).toHaveBeenLastCalledWith(IMAGE.uri, 'Korean');
  });
});
