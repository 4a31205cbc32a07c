import { system } from './system';

const mockActiveTags = new Set();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ja-JP' }, { languageTag: 'en-US' }],
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test('reads the version and the first preferred language', () => {
  expect(system.appVersion).toBe('1.2.3');
  expect(system.getLanguageTag()).toBe('ja-JP');
});

test('keeps the screen awake until every request is released', () => {
  const releaseFirst = system.keepScreenAwake();
  const releaseSecond = system.keepScreenAwake();
  releaseFirst();
  expect(mockActiveTags.size).toBe(1);
  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
