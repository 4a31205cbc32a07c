import fc from 'fast-check';

import {
  createGridPhoto,
  getVisibleRegion,
  layOutGrid,
  MAX_GRID_SIDE,
  moveGridPhoto,
  zoomGridPhoto,
} from './grid';
import { layOutEdit } from './layout';
import { createRecipe, GRID_PHOTO_COUNTS } from './recipe';

const anySide = fc.integer({ min: 600, max: 8000 });
const anySource = fc.record({ id: fc.constant('source'), width: anySide, height: anySide });
const anyGrid = fc
  .constantFrom(...GRID_PHOTO_COUNTS)
  .chain((count) =>
    fc.array(anySource.map(createGridPhoto), { minLength: count, maxLength: count }),
  );

function expectInside(rect, size) {
  expect(Math.min(rect.x, rect.y)).toBeGreaterThan(-1e-6);
  expect(rect.x + rect.width).toBeLessThan(size.width + 1e-6);
  expect(rect.y + rect.height).toBeLessThan(size.height + 1e-6);
}

const isBefore = (first, second) =>
  first.x + first.width < second.x || first.y + first.height < second.y;
const listGaps = (values) => values.slice(1).map((value, index) => value - values[index]);

test.each(['none', 'postcard', 'stamp'])('template %s keeps the full resolution', (template) => {
  const { cells } = layOutEdit({
    ...createRecipe({ id: 'source', width: 4000, height: 3000 }),
    template,
  });
  expect(cells[0].rect).toMatchObject({ width: 4000, height: 3000 });
});

test('a stamp has even teeth and a hole in each corner at any aspect ratio', () => {
  fc.assert(
    fc.property(anySource, (source) => {
      const { paper, holeCenters } = layOutEdit({
        ...createRecipe(source),
        template: 'stamp',
      }).stamp;
      const listPositions = (axis) =>
        [...new Set(holeCenters.map((center) => center[axis]))].sort((a, b) => a - b);
      const [columns, rows] = [listPositions('x'), listPositions('y')];
      const pitches = [...listGaps(columns), ...listGaps(rows)];

      expect([columns[0], rows[0]]).toEqual([paper.x, paper.y]);
      expect([columns.at(-1), rows.at(-1)]).toEqual([
        paper.x + paper.width,
        paper.y + paper.height,
      ]);
      expect(holeCenters).toHaveLength(2 * (columns.length + rows.length) - 4);
      expect(Math.max(...pitches) / Math.min(...pitches)).toBeLessThan(1.09);
    }),
  );
});

test('the cells of a grid are in reading order, apart, and within the size limit', () => {
  fc.assert(
    fc.property(anyGrid, (photos) => {
      const { size, rects } = layOutGrid(photos);
      expect(rects).toHaveLength(photos.length);
      expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(MAX_GRID_SIDE);
      for (const [index, rect] of rects.entries()) {
        expectInside(rect, size);
        for (const later of rects.slice(index + 1)) expect(isBefore(rect, later)).toBe(true);
      }
    }),
  );
});

test('a photo covers its cell however it is moved and zoomed', () => {
  const anyOffset = fc.record({
    x: fc.integer({ min: -900, max: 900 }),
    y: fc.integer({ min: -900, max: 900 }),
  });
  fc.assert(
    fc.property(anySource, fc.nat(50), anyOffset, (source, tenths, offset) => {
      const cell = { width: 150, height: 200 };
      const photo = moveGridPhoto(
        zoomGridPhoto(createGridPhoto(source), tenths / 10),
        cell,
        offset,
      );
      expectInside(getVisibleRegion(photo, cell), source);
    }),
  );
});

test('a photo follows the drag in its cell', () => {
  const cell = { width: 100, height: 100 };
  const photo = createGridPhoto({ id: 'source', width: 2000, height: 1000 });
  const region = getVisibleRegion(moveGridPhoto(photo, cell, { x: 20, y: 20 }), cell);
  expect(region).toEqual({ x: 300, y: 0, width: 1000, height: 1000 });
});
