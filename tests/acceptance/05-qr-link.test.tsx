import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';
import { listScanTitles } from '../support/testScans';

const ADDRESS = 'https://example.org/menu?table=12';

test('a scanned https link opens after a confirmation and is listed in the history', async () => {
  const context = await createTestContext({ code: 'link' });
  const { openedUrls } = context.services.system.state;
  await renderApp(context, '/scanner?tab=code');
  await advanceTime(200);

  await pressControl('Open');
  expect(screen.getByLabelText('Open this link?')).toHaveTextContent(ADDRESS, { exact: false });
  expect(openedUrls).toEqual([]);
  await pressControl('Open');

  expect(openedUrls).toEqual([ADDRESS]);
  expect(context.services.playedHaptics).toEqual(['success']);
  act(() => router.navigate('/scans'));
  expect(await screen.findByRole('button', { name: /^example.org, Link/ })).toBeOnTheScreen();
});

test('a code that stays in view is saved once, until the user asks to scan it again', async () => {
  const context = await createTestContext({ code: 'link' });
  await renderApp(context, '/scanner?tab=code');
  await advanceTime(3000);
  await advanceTime(10_000);

  await pressControl('Back');
  await advanceTime(5000);
  expect(screen).toHavePathname('/scanner');
  expect(await listScanTitles(context)).toHaveLength(1);

  await pressControl('Scan again');
  await advanceTime(200);
  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(await listScanTitles(context)).toHaveLength(2);
});
