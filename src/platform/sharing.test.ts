import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import MultipleFileShare from 'react-native-share';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  // The user dismisses the sheet.
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  }),
}));

const PHOTO = { uri: 'file:///a.jpg', mimeType: 'image/jpeg' };
const VIDEO = { uri: 'file:///b.mp4', mimeType: 'video/mp4' };

test('shares one file with its MIME type', async () => {
  await sharing.shareFiles([PHOTO]);
  expect(shareAsync).toHaveBeenCalledWith(PHOTO.uri, { mimeType: 'image/jpeg' });
});

test('shares several files in one sheet, and resolves when it is dismissed', async () => {
  await sharing.shareFiles([PHOTO, VIDEO]);
  expect(MultipleFileShare.open.mock.lastCall[0].urls).toEqual([PHOTO.uri, VIDEO.uri]);
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('Rent 900');
  expect(share).toHaveBeenCalledWith({ message: 'Rent 900' });
});
