import { ignoreCancellation } from './nativeErrors';

test.each([
  'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
  'a.b.c: Cancelled by another setExposureCompensationIndex()',
  'a.b.c: Camera2CameraControl was updated with new options.',
  'java.util.concurrent.CancellationException: Task was cancelled.',
  'The metering operation has been canceled!',
  'The metering operation has timeouted!',
])('"%s" is no failure', async (message) => {
  await expect(ignoreCancellation(Promise.reject(new Error(message)))).resolves.toBeUndefined();
});

test('a failure whose stack trace names a cancellable coroutine is passed on', async () => {
  const error = new Error('java.lang.Error: No flash unit\n  at CancellableContinuationImpl.run');

  await expect(ignoreCancellation(Promise.reject(error))).rejects.toBe(error);
});
