import type { CodeFormat } from '@/domain/codeFormat';
import type { DetectedCode } from '@/services/CodeDetector';

export const SAMPLE_CODES: Record<string, { format: CodeFormat; text: string }> = {
  link: { format: 'qr', text: 'https://example.org/menu?table=12' },
  wifi: { format: 'qr', text: 'WIFI:T:WPA;S:Site office guest network;P:granite-48-beam;;' },
  product: { format: 'ean13', text: '4006381333931' },
  label: { format: 'code128', text: 'PAL-20931-A' },
};

export function detectSampleCodes(name: string): DetectedCode[] {
  const code = SAMPLE_CODES[name];
  return code ? [{ ...code, bytes: null, center: { x: 0.5, y: 0.5 } }] : [];
}
