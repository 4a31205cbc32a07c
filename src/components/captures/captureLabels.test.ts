import { listBadges } from './captureLabels';

const PLAIN_PHOTO = { kind: 'photo', mode: 'photo', isEdit: false, watermarkPresetId: null };

test.each([
  [{}, []],
  [{ kind: 'video' }, ['Video']],
  [{ kind: 'motion' }, ['Motion']],
  [{ kind: 'burst_frame' }, ['Burst']],
  [{ mode: 'portrait' }, ['Portrait']],
  [{ mode: 'night', watermarkPresetId: 'preset' }, ['Stamped', 'Night']],
])('a capture with %j has the badges %j', (fields, expected) => {
  expect(listBadges({ ...PLAIN_PHOTO, ...fields }).map(({ label }) => label)).toEqual(expected);
});
