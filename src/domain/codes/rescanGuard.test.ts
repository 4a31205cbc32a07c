import { createRescanGuard, RESCAN_ABSENCE_MS } from './rescanGuard';

function createGuardBlocking(key) {
  const guard = createRescanGuard();
  guard.block(key, 0);
  return guard;
}

test('a code stays blocked while it is in view', () => {
  const guard = createGuardBlocking('a');

  for (let nowMs = 0; nowMs < 60_000; nowMs += 1000) guard.observe(['b', 'a'], nowMs);

  expect([guard.isBlocked('a'), guard.isBlocked('b')]).toEqual([true, false]);
});

test('a code that returns after an absence is unblocked', () => {
  const guard = createGuardBlocking('a');

  guard.observe(['a'], RESCAN_ABSENCE_MS + 1);

  expect(guard.isBlocked('a')).toBe(false);
});

test('the time for which the camera was off is no absence', () => {
  const guard = createGuardBlocking('a');

  guard.resume(60_000);
  guard.observe(['a'], 61_000);

  expect(guard.isBlocked('a')).toBe(true);
});
