export const PAGE_LOOKS = ['auto', 'original', 'greyscale', 'blackAndWhite'] as const;

export type PageLook = (typeof PAGE_LOOKS)[number];
