import type { PayloadType } from '@/domain/codes/payload';
import type { Tone } from '@/theme';

import type { IconName } from './Icon';

export const PAYLOAD_ICONS: Record<PayloadType, { name: IconName; tone: Tone }> = {
  link: { name: 'link-outline', tone: 'blue' },
  wifi: { name: 'wifi-outline', tone: 'green' },
  contact: { name: 'person-outline', tone: 'green' },
  email: { name: 'mail-outline', tone: 'blue' },
  phone: { name: 'call-outline', tone: 'green' },
  sms: { name: 'chatbubble-outline', tone: 'green' },
  geo: { name: 'location-outline', tone: 'blue' },
  product: { name: 'barcode-outline', tone: 'amber' },
  text: { name: 'text-outline', tone: 'amber' },
};
