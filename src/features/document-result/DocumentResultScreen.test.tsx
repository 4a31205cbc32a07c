import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findPage } from '@/data/scanPageRepository';
import { advanceTime, changeAppState, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, getScenario, listFilePaths } from '@tests/support/testContext';
import { addTestPage, SCAN_ID } from '@tests/support/testDocuments';

import { AUTOSAVE_INTERVAL_MS } from './useTextDrafts';

async function openDocument(outcomes = {}) {
  const context = await createTestContext(outcomes);
  const page = await addTestPage(context);
  await renderApp(context, `/document/${SCAN_ID}`);
  return { context, page, readPage: () => findPage(context.database, page.id) };
}

const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Text on page 1'), text);

test.each([
  ['after a moment', () => advanceTime(AUTOSAVE_INTERVAL_MS)],
  ['when the app goes to the background', () => changeAppState('background')],
  ['on leaving', () => pressControl('Back')],
])('typed text is stored %s', async (_, proceed) => {
  const { readPage } = await openDocument();
  typeText('Corrected');
  await proceed();
  expect((await readPage()).text).toBe('Corrected');
});

test('Rotate is one tap, but asks first once the text is edited', async () => {
  const { page, readPage } = await openDocument();
  await pressControl('Rotate');
  expect((await readPage()).quarterTurns).toBe(1);

  typeText('Corrected');
  await pressControl('Rotate');
  expect((await readPage()).quarterTurns).toBe(1);
  await pressControl('Rotate page');
  expect((await readPage()).quarterTurns).toBe(2);
  expect(screen.getByLabelText('Text on page 1').props.value).toBe(page.text);
});

test('a corner dragged off the image is stored at its edge', async () => {
  const { readPage } = await openDocument();
  await pressControl('Corners');
  fireGestureHandler(getByGestureTestId('Top left corner'), [
    { translationX: 0, translationY: 0 },
    { translationX: -500, translationY: -500 },
  ]);
  await advanceTime();
  await pressControl('Save');
  expect((await readPage()).quad[0]).toEqual({ x: 0, y: 0 });
});

test('failed recognition offers a retry', async () => {
  const { context } = await openDocument({ ocr: 'error' });
  getScenario(context).ocr = 'empty';
  await pressControl('Try again');
  expect(screen.getByText('No text detected')).toBeVisible();
});

test('a page without text offers to save its image', async () => {
  const { context } = await openDocument({ ocr: 'empty' });
  await pressControl('Save image');
  expect(context.services.photoLibrary.assets.size).toBe(1);
});

test('a page is added, moved to the front and removed, on one result screen', async () => {
  const { context } = await openDocument({ page: 'none' });
  context.services.environment.stillSize = { width: 48, height: 64 };
  getScenario(context).sheet = 'defects';
  await pressControl('Add page');
  await pressControl('Scan page');
  expect(screen.getByText(/^No page found/)).toBeVisible();
  await pressControl('Keep page');
  await pressControl('Done (2)');
  expect(router.canGoBack()).toBe(false);

  await pressControl('Page 2', 'radio');
  await pressControl('More');
  await pressControl('Move page');
  await pressControl('First');
  await pressControl('Done');
  expect(screen.getByLabelText('Text on page 1')).toHaveDisplayValue(/^Open defects/);

  await pressControl('More');
  await pressControl('Remove page');
  await pressControl('Remove');
  expect(screen.getByLabelText('Text on page 1')).toHaveDisplayValue(/^Inspection report/);
});

test('Share text has what was just typed', async () => {
  const { context } = await openDocument();
  typeText('Corrected');
  await pressControl('Share text');
  expect(context.services.sharing.sharedTexts).toEqual(['Corrected']);
});

test('Delete removes every file, also with unsaved text', async () => {
  const { context } = await openDocument();
  typeText('Corrected');
  await pressControl('Delete');
  await pressControl('Delete document');
  expect(listFilePaths(context)).toEqual([]);
});
