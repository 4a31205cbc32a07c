'worklet';

import type { Features } from './features';

// A candidate's score is the log odds of being the page, against there being no page.
// docs/page-detection.md describes where the weights come from.

export const STILL_WEIGHTS: Features = {
  bias: -11.7,
  logArea: 5.2,
  centerDistance: -9.4,
  skew: -2.3,
  unusualFormat: -3.8,
  frameBorderCount: -9.1,
  brightness: 3.4,
  print: 3.1,
  printAlignment: 5.7,
  smallAndBlank: -3,
  tableOnPage: -12,
  pictureOnPage: -20,
  meanSupport: 4.1,
  minimumSupport: 5.5,
  meanOvershoot: -6.3,
  maximumOvershoot: -3.2,
  meanContrast: 2.9,
  minimumContrast: 8.1,
  sideOnPaper: -10,
  minimumFarContrast: 5,
  brighterInside: 1.4,
  marginPaper: 5.9,
  marginChange: -4.8,
  meanMarginInk: -4.4,
  maximumMarginInk: -3.4,
  maximumOutsideInk: -3.9,
};

export const FRAME_WEIGHTS: Features = {
  bias: -0.8,
  logArea: 8.4,
  centerDistance: -7.2,
  skew: -1.8,
  unusualFormat: -3.9,
  frameBorderCount: 0,
  brightness: 2.4,
  print: 0.6,
  printAlignment: 4.4,
  smallAndBlank: -2.6,
  tableOnPage: -6,
  pictureOnPage: -12,
  meanSupport: 8.6,
  minimumSupport: 3.4,
  meanOvershoot: -3.2,
  maximumOvershoot: -3.8,
  meanContrast: 1,
  minimumContrast: 3.2,
  sideOnPaper: -6,
  minimumFarContrast: 1.4,
  brighterInside: 0,
  marginPaper: 3,
  marginChange: 0.1,
  meanMarginInk: -0.2,
  maximumMarginInk: -2.2,
  maximumOutsideInk: -3.2,
};
