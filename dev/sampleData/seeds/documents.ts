import type { AppContext } from '@/application/appContext';
import { addPage } from '@/application/documents/addPage';
import { finishDocument } from '@/application/documents/editDocument';
import { waitForProcessing } from '@/application/documents/processPages';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';
import { renderScene } from '@dev/fakes/renderScene';
import type { SheetName } from '@dev/fakes/sampleSheets';

/** Small, because the preview renders pages on the CPU before it starts. */
const PHOTO_SIZE = { width: 450, height: 600 };

const DOCUMENTS: { scanId: string; ageMinutes: number; sheets: SheetName[] }[] = [
  { scanId: 'delivery-note', ageMinutes: 26 * 60, sheets: ['delivery'] },
  { scanId: 'inspection-report', ageMinutes: 3, sheets: ['report', 'defects'] },
];

export async function seedData(context: AppContext, environment: FakeEnvironment): Promise<void> {
  for (const { scanId, ageMinutes, sheets } of DOCUMENTS) {
    for (const sheet of sheets) {
      environment.scenario.sheet = sheet;
      const imageBytes = await renderScene(environment, 'page', PHOTO_SIZE);
      const { pageId } = await addPage(context, { scanId, imageBytes });
      await waitForProcessing(context, pageId);
    }
    await finishDocument(context, scanId);
    const createdAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    await context.database.write(['scans'], (transaction) =>
      transaction.execute('UPDATE scans SET createdAt = ? WHERE id = ?', [createdAt, scanId]),
    );
  }
}
