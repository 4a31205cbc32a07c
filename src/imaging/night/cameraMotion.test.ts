import fc from 'fast-check';

import { fitCameraMotion, getCameraFlow } from './cameraMotion';

const positions = Array.from({ length: 100 }, (_, index) => ({
  x: (index % 10) / 10 - 0.45,
  y: Math.floor(index / 10) / 10 - 0.45,
}));

const createNumber = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test('the camera motion is recovered although a fifth of the samples follow a subject', () => {
  const motions = fc.tuple(...[40, 8, 8, 40, 8, 8, 4, 4].map(createNumber));
  fc.assert(
    fc.property(motions, (motion) => {
      const samples = positions.map((position) => {
        const { x, y } = getCameraFlow(motion, position);
        const isSubject = Math.abs(position.x) < 0.2 && Math.abs(position.y - 0.05) < 0.25;
        return { position, flow: { x: isSubject ? x + 20 : x, y }, weight: 1 };
      });

      const fitted = fitCameraMotion(samples);

      motion.forEach((value, index) => expect(fitted[index]).toBeCloseTo(value, 1));
    }),
    { numRuns: 30 },
  );
});

test('a frame without texture has no motion', () => {
  const samples = positions.map((position) => ({ position, flow: { x: 0, y: 0 }, weight: 0 }));

  expect(fitCameraMotion(samples)).toEqual(new Array(8).fill(0));
});
