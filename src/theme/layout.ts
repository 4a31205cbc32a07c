export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tile: 10, button: 12, card: 14, sheet: 22, full: 999 };

export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 50;
export const ANIMATION_MS = 200;

export const shadows = {
  card: '0 4px 14px rgba(13, 27, 42, 0.05)',
  thumb: '0 1px 4px rgba(13, 27, 42, 0.3)',
  floating: '0 8px 24px rgba(13, 27, 42, 0.25)',
};
