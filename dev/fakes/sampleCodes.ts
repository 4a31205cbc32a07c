import type { CodeFormat } from '@/domain/codeFormat';
import type { DetectedCode } from '@/services/CodeDetector';

export const SAMPLE_CODES: Record<string, { format: CodeFormat; text: string }> = {
  link: { format: 'qr', text: 'https://example.org/menu?table=12' },
  wifi: { format: 'qr', text: 'WIFI:T:WPA;S:Site office guest network;P:granite-48-beam;;' },
  product: { format: 'ean13', text: '4006381333931' },
  contact: {
    format: 'qr',
    text: [
      'BEGIN:VCARD',
      'VERSION:3.0',
      'FN:Site office',
      'ORG:Müller Gerüstbau',
      'TEL;TYPE=work:+44 20 7946 0958',
      'EMAIL:office@example.org',
      'END:VCARD',
    ].join('\r\n'),
  },
  deceptive: { format: 'qr', text: 'https://bank.example@evil.example/sign-in' },
  unreadable: { format: 'qr', text: '' },
  label: { format: 'code128', text: 'PAL-20931-A' },
};

export function detectSampleCodes(name: string): DetectedCode[] {
  const code = SAMPLE_CODES[name];
  return code ? [{ ...code, bytes: null, center: { x: 0.5, y: 0.5 } }] : [];
}
