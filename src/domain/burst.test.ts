import { findSharpestIds } from './burst';

test('each burst has one sharpest frame, and a single shot has none', () => {
  const captures = [
    { id: 'a1', burstGroupId: 'a', sharpness: 1 },
    { id: 'a2', burstGroupId: 'a', sharpness: 3 },
    { id: 'b1', burstGroupId: 'b', sharpness: 2 },
    { id: 'b2', burstGroupId: 'b', sharpness: 1 },
    { id: 'single', burstGroupId: null, sharpness: 9 },
  ];
  expect(findSharpestIds(captures)).toEqual(new Set(['a2', 'b1']));
});
