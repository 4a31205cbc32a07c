import { findCapture } from '@/data/captureRepository';
import { createUniqueName } from '@/domain/watermarkPreset';
import { createTestContext, relaunchApp, takePhoto } from '@tests/support/testContext';
import { createPreset } from '@tests/support/watermarkFixtures';

import { deletePreset, saveActivePreset, setActiveNote } from './watermarkPresets';

const getPresets = (context) => context.preferences.getState().presets;
const getActiveNames = (context) =>
  getPresets(context).flatMap((preset) => (preset.isActive ? [preset.name] : []));

test('three presets ship, none with place on', async () => {
  expect(getPresets(await createTestContext())).toMatchObject([
    { name: 'Check-in', showPlace: false, isActive: true },
    { name: 'Memory', showPlace: false, isActive: false },
    { name: 'Simple', showPlace: false, isActive: false },
  ]);
});

test('a saved preset is the only active one, also after a relaunch', async () => {
  const context = await createTestContext();

  await saveActivePreset(context, createPreset({ name: "O'Brien; --" }));

  expect(getActiveNames(await relaunchApp(context))).toEqual(["O'Brien; --"]);
});

test('a note above 120 characters is refused and changes nothing', async () => {
  const context = await createTestContext();

  await expect(
    saveActivePreset(context, createPreset({ customText: 'a'.repeat(121) })),
  ).rejects.toThrow();

  expect(getActiveNames(await relaunchApp(context))).toEqual(['Check-in']);
});

test('deleting the active preset activates another', async () => {
  const context = await createTestContext();

  await deletePreset(context, getPresets(context)[0].id);

  expect(getActiveNames(context)).toEqual(['Memory']);
});

test('the last preset cannot be deleted', async () => {
  const context = await createTestContext();
  const [first, second, third] = getPresets(context);
  await deletePreset(context, first.id);
  await deletePreset(context, second.id);

  await expect(deletePreset(context, third.id)).rejects.toThrow('only one');
});

test('a capture remains when its preset is deleted', async () => {
  const context = await createTestContext();
  const capture = await takePhoto(context);

  await deletePreset(context, capture.watermarkPresetId);

  expect(await findCapture(context.database, capture.id)).toEqual(capture);
});

test('recent notes are distinct and newest first', async () => {
  const context = await createTestContext();

  for (const note of ['Gate', 'Roof', '', ' Gate ']) await setActiveNote(context, note);

  expect(context.preferences.getState().settings.recentNotes).toEqual(['Gate', 'Roof']);
});

test('the copy of a preset with a 40-character name gets a number within the limit', () => {
  const name = 'n'.repeat(40);

  expect(createUniqueName(name, [createPreset({ name })])).toBe(`${'n'.repeat(38)} 2`);
});
