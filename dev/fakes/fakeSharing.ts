import type { Sharing } from '@/services/Sharing';

import type { FakeEnvironment } from './fakeEnvironment';
import { simulateOutcome } from './scenario';

export interface FakeSharing extends Sharing {
  sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
  sharedTexts: string[];
}

export function createFakeSharing({ scenario, fileStorage }: FakeEnvironment): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFiles(files) {
      await simulateOutcome(scenario.share, 'share sheet');
      for (const { uri, mimeType } of files) {
        const path = fileStorage.getPath(uri);
        const name = path.slice(path.lastIndexOf('/') + 1);
        sharedFiles.push({ name, mimeType, bytes: await fileStorage.readBytes(path) });
      }
    },
    async shareText(text) {
      await simulateOutcome(scenario.share, 'share sheet');
      sharedTexts.push(text);
    },
  };
}
