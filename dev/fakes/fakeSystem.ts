import type { System } from '@/services/System';

export interface FakeSystem extends System {
  state: {
    clipboardText: string | null;
    openedUrls: string[];
    openedSettingsCount: number;
    wakeLockCount: number;
  };
}

export function createFakeSystem(): FakeSystem {
  const state: FakeSystem['state'] = {
    clipboardText: null,
    openedUrls: [],
    openedSettingsCount: 0,
    wakeLockCount: 0,
  };
  return {
    state,
    appVersion: '1.0.0',
    createUuid: () => crypto.randomUUID(),
    getLanguageTag: () => 'en-GB',
    openSettings: async () => void state.openedSettingsCount++,
    openUrl: async (url) => void state.openedUrls.push(url),
    copyText: async (text) => void (state.clipboardText = text),
    keepScreenAwake() {
      state.wakeLockCount++;
      return () => state.wakeLockCount--;
    },
  };
}
