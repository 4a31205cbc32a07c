import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { System } from '@/services/System';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: () => randomUUID(),
  getLanguageTag: () => getLocales()[0].languageTag,
  openSettings: () => openSettings(),

  async openUrl(url) {
    await openURL(url);
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  keepScreenAwake() {
    // Each caller has its own tag, so that one release does not end another's request.
    const tag = randomUUID();
    // Android rejects both calls without an activity, when there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
