import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.reject(new Error('No vibrator service'))),
  notificationAsync: jest.fn(async () => {}),
}));

test.each(['success', 'error'])('plays %s as a notification', (feedback) => {
  haptics.play(feedback);
  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

test('does not throw when the engine fails', () => {
  expect(() => haptics.play('impact')).not.toThrow();
  expect(impactAsync).toHaveBeenCalledWith('medium');
});
