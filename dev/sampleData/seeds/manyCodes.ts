import type { AppContext } from '@/application/appContext';
import { createCodeScan } from '@/application/scans/saveCodeScan';
import { insertScan } from '@/data/scanRepository';
import { parseCode } from '@/domain/codes/parseCode';
import { SCAN_COUNT_WARNING_THRESHOLD } from '@/domain/scan';

export async function seedData(context: AppContext): Promise<void> {
  await context.database.write([], async (transaction) => {
    for (let index = 0; index < SCAN_COUNT_WARNING_THRESHOLD; index++) {
      const code = parseCode('code128', `PAL-${20_000 + index}`);
      const createdAt = new Date(Date.now() - index * 3_600_000);
      await insertScan(transaction, createCodeScan(crypto.randomUUID(), code, createdAt));
    }
  });
}
