'worklet';

import type { Features } from './features';

// A candidate's score is the log odds of being the page, against there being no page.
// docs/page-detection.md describes how the weights were fitted.

export const STILL_WEIGHTS: Features = {
  bias: -9.7,
  logArea: 6.1,
  centerDistance: -8.6,
  skew: -2.6,
  unusualFormat: -3.1,
  frameBorderCount: -8.5,
  brightness: 3.4,
  print: 2.2,
  printAlignment: 5.8,
  smallAndBlank: -3.9,
  meanSupport: 6.2,
  minimumSupport: 3.9,
  meanOvershoot: -5.5,
  maximumOvershoot: -3.2,
  meanContrast: 2.6,
  minimumContrast: 7.6,
  minimumFarContrast: 5,
  brighterInside: 1.1,
  marginPaper: 6.3,
  marginChange: -6.6,
  meanMarginInk: -5.3,
  maximumMarginInk: -4.5,
  maximumOutsideInk: -3.9,
};

export const FRAME_WEIGHTS: Features = {
  bias: -0.9,
  logArea: 5.9,
  centerDistance: -6.5,
  skew: -3.2,
  unusualFormat: -2.6,
  frameBorderCount: 0,
  brightness: 2.2,
  print: -0.7,
  printAlignment: 4.9,
  smallAndBlank: -2.7,
  meanSupport: 7.8,
  minimumSupport: 2.7,
  meanOvershoot: -2.4,
  maximumOvershoot: -3.8,
  meanContrast: 2.5,
  minimumContrast: 3.4,
  minimumFarContrast: 0.4,
  brighterInside: -0.3,
  marginPaper: 2.3,
  marginChange: -0.1,
  meanMarginInk: 0.2,
  maximumMarginInk: -1.9,
  maximumOutsideInk: -4.2,
};
