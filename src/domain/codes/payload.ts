export const PAYLOAD_TYPES = [
  'link',
  'wifi',
  'contact',
  'email',
  'phone',
  'sms',
  'geo',
  'product',
  'text',
] as const;
export type PayloadType = (typeof PAYLOAD_TYPES)[number];
