import { createTestContext, getScenario } from '@tests/support/testContext';
import { createPreset } from '@tests/support/watermarkFixtures';

import { saveActivePreset } from '../watermarkPresets';
import { revertRevokedLocationOptions } from './locationAccess';

test.each([
  ['granted', false, 2],
  ['blocked', true, 0],
])('location access %s gives a revert of %s', async (location, expected, placePresetCount) => {
  const context = await createTestContext({ location: 'granted' });
  await saveActivePreset(context, createPreset({ id: 'inactive', showPlace: true }));
  await saveActivePreset(context, createPreset({ id: 'active', showPlace: true }));
  getScenario(context).location = location;

  expect(await revertRevokedLocationOptions(context)).toBe(expected);

  const { presets } = context.preferences.getState();
  expect(presets.filter((preset) => preset.showPlace)).toHaveLength(placePresetCount);
});
