import { act } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as fakeSessions from '@dev/fakes/fakeCameraSession';
import { advanceTime, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

async function openCamera() {
  const context = await createTestContext();
  context.services.environment.stillSize = { width: 24, height: 32 };
  const createSession = jest.spyOn(fakeSessions, 'createFakeCameraSession');
  await renderApp(context);
  return createSession.mock.results.at(-1).value;
}

test('the selected flash mode reaches the camera', async () => {
  const capturePhoto = jest.spyOn(await openCamera(), 'capturePhoto');
  for (const name of ['Flash off', 'Flash auto', 'Take photo']) await pressControl(name);

  expect(capturePhoto).toHaveBeenCalledWith(expect.objectContaining({ flash: 'on' }));
});

test('a tap focuses on its point of the frame', async () => {
  const focus = jest.spyOn(await openCamera(), 'focus');
  await advanceTime();
  const event = { x: 97.5, y: 390 };
  await act(async () => fireGestureHandler(getByGestureTestId('viewfinder-tap'), [event, event]));

  expect(focus).toHaveBeenCalledWith({ x: 0.25, y: 0.75 });
});
