import type { AppContext } from '@/application/appContext';
import { saveCodeScan } from '@/application/scans/saveCodeScan';
import { SAMPLE_CODES } from '@dev/fakes/sampleCodes';

const DAY_MINUTES = 24 * 60;
const AGES_IN_MINUTES = {
  link: 29,
  wifi: 71,
  product: DAY_MINUTES + 5,
  label: DAY_MINUTES + 48,
  contact: 3 * DAY_MINUTES,
};

export async function seedData(context: AppContext): Promise<void> {
  for (const [name, ageMinutes] of Object.entries(AGES_IN_MINUTES)) {
    const { format, text } = SAMPLE_CODES[name];
    const createdAt = new Date(Date.now() - ageMinutes * 60_000);
    await saveCodeScan(context, { format, payload: text }, createdAt);
  }
}
