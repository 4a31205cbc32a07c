export const CODE_FORMATS = ['qr', 'ean13', 'ean8', 'upca', 'code128', 'code39'] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];
