import { screen } from 'expo-router/testing-library';

import { createCodeScan } from '@/application/scans/saveCodeScan';
import * as scanRepository from '@/data/scanRepository';
import { parseCode } from '@/domain/codes/parseCode';
import { renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

const { readHistoryPage } = scanRepository;

// In Jest the list has no layout, so it would request and render every page.
jest
  .spyOn(scanRepository, 'readHistoryPage')
  .mockImplementation((reader, filter) => readHistoryPage(reader, filter, 3));

async function openHistory(scanCount) {
  const context = await createTestContext();
  const code = parseCode('code128', 'PAL-1');
  await context.database.write([], async (transaction) => {
    for (let index = 0; index < scanCount; index++) {
      await scanRepository.insertScan(
        transaction,
        createCodeScan(`${index}`, code, new Date(index)),
      );
    }
  });
  await renderApp(context, '/scans');
  await screen.findAllByRole('button', { name: /^PAL-1/ });
}

test('a history of 949 scans has no notice', async () => {
  await openHistory(949);

  expect(screen.queryByText(/^Your history is/)).toBeNull();
});

test.each([
  [950, 'Your history is nearly full'],
  [1000, 'Your history is full'],
])('a history of %i scans has the notice "%s"', async (scanCount, expectedTitle) => {
  await openHistory(scanCount);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('After 1,000 scans, each new one removes the oldest.')).toBeOnTheScreen();
});
