import { fireEvent, screen } from 'expo-router/testing-library';

import { listPresets } from '@/data/presetRepository';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

async function openSetup(outcomes = {}) {
  const context = await createTestContext(outcomes);
  await renderApp(context, '/settings');
  await pressControl(/Watermark presets/);
  return context;
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a new preset is saved with its options and becomes active', async () => {
  const context = await openSetup();

  await pressControl('New');
  typeText('Name', 'Roof survey');
  await pressControl('Top right', 'radio');
  await pressControl('Save');

  expect(screen).toHavePathname('/settings');
  expect((await listPresets(context.database)).filter((preset) => preset.isActive)).toMatchObject([
    { name: 'Roof survey', position: 'top_right' },
  ]);
});

test('a duplicate leaves the original as it was', async () => {
  const context = await openSetup();

  await pressControl('Duplicate preset');
  typeText('Note', 'Gate 2');
  await pressControl('Save');

  expect(await listPresets(context.database)).toMatchObject([
    { name: 'Check-in', customText: '' },
    {},
    {},
    { name: 'Check-in 2', customText: 'Gate 2' },
  ]);
});

test('an over-long note is stopped at the field, with a counter', async () => {
  await openSetup();

  typeText('Note', 'W'.repeat(119) + '👷🏽');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('W'.repeat(119));
  expect(screen.getByText('119/120')).toBeOnTheScreen();
});

test('denying location leaves Place off, with a notice', async () => {
  await openSetup({ location: 'denied' });

  await pressControl('Place', 'switch');

  expect(screen.getByRole('switch', { name: 'Place' })).not.toBeChecked();
  expect(screen.getByText(/place stamp stays off/)).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openSetup();
  typeText('Note', 'Gate 2');

  await pressControl('Back');
  expect(screen).toHavePathname('/watermark');
  await pressControl('Discard');

  expect(screen).toHavePathname('/settings');
});
