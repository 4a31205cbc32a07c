import fc from 'fast-check';

import { joinRows, orderLines } from './readingOrder';

const PAGE_SIZE = { width: 1000, height: 1400 };
const LINE_HEIGHT = 20;
const LINE_PITCH = 28;

/** A line whose left edge is at `x` pixels, on text row `rowIndex`. */
function createLine(text, x, rowIndex, width = text.length * 10) {
  return { text, x, y: 100 + rowIndex * LINE_PITCH, width };
}

function createColumn(name, x, width, firstRowIndex, lineCount) {
  return Array.from({ length: lineCount }, (_, index) =>
    createLine(
      `${name} ${'abcdefghijklmnopqrstuvwxyz'[index]}`,
      x,
      firstRowIndex + index,
      width - ((index * 7) % 4) * 9,
    ),
  );
}

/** Returns the text for `lines` on a page turned by `degrees`, from their upright frames. */
function readText(lines, degrees = 0) {
  const [sine, cosine] = [Math.sin, Math.cos].map((apply) => apply((degrees * Math.PI) / 180));
  const spans = lines.map(({ text, x, y, width }) => {
    const [centerX, centerY] = [x + width / 2 - 500, y + LINE_HEIGHT / 2 - 700];
    const frameWidth = width * cosine + LINE_HEIGHT * Math.abs(sine);
    const frameHeight = width * Math.abs(sine) + LINE_HEIGHT * cosine;
    const frame = {
      x: (500 + centerX * cosine - centerY * sine - frameWidth / 2) / PAGE_SIZE.width,
      y: (700 + centerX * sine + centerY * cosine - frameHeight / 2) / PAGE_SIZE.height,
      width: frameWidth / PAGE_SIZE.width,
      height: frameHeight / PAGE_SIZE.height,
    };
    return { text, frame };
  });
  return joinRows(orderLines(spans, PAGE_SIZE));
}

const joinLines = (lines) => lines.map((line) => line.text).join('\n');
const shuffleLines = (lines) => fc.shuffledSubarray(lines, { minLength: lines.length });
const skewDegrees = fc.integer({ min: -25, max: 25 }).map((tenths) => tenths / 10);

function expectText(lines, expectedText) {
  fc.assert(
    fc.property(shuffleLines(lines), skewDegrees, (shuffledLines, degrees) => {
      expect(readText(shuffledLines, degrees)).toBe(expectedText);
    }),
    { numRuns: 40 },
  );
}

const createTable = (rows, valueRight = 900) =>
  rows.flatMap(([label, value], index) => [
    createLine(label, 100, index),
    createLine(value, valueRight - value.length * 10, index),
  ]);

describe('in any input order and with up to 2.5° of skew', () => {
  test.each([
    [
      [
        ['Rent', '900'],
        ['Deposit', '1800'],
      ],
    ],
    [
      [
        ['Rent for the flat on the second floor', 'EUR 900.00 a month'],
        ['Deposit, to be paid before moving in', 'EUR 1,800.00 once'],
        ['Service charge for heating and water', 'EUR 75.00 a month'],
      ],
    ],
    [
      [
        ['Name of the tenant', 'Alexandra Fernandez'],
        ['Name of the owner', 'Christopher Walker'],
        ['Name of the agent', 'Margaret Thompson'],
      ],
    ],
  ])('each label stays with its value: %j', (rows) => {
    expectText(createTable(rows), rows.map((row) => row.join(' ')).join('\n'));
  });

  test('an article is read column by column, between its heading and its footer', () => {
    const left = createColumn('left', 100, 385, 2, 12);
    const right = createColumn('right', 515, 385, 2, 10);
    const lines = [
      createLine('Heading', 100, 0, 700),
      ...left,
      ...right,
      createLine('Footer', 100, 20),
    ];
    expectText(lines, `Heading\n\n${joinLines(left)}\n\n${joinLines(right)}\n\nFooter`);
  });

  test('a heading across the columns starts a new section', () => {
    const sections = [
      createColumn('upper left', 100, 385, 0, 5),
      createColumn('upper right', 515, 385, 0, 5),
      [createLine('Heading', 250, 5.5, 500)],
      createColumn('lower left', 100, 385, 7, 6),
      createColumn('lower right', 515, 385, 7, 6),
    ];
    expectText(sections.flat(), sections.map(joinLines).join('\n\n'));
  });

  test('three columns are read in order when their baselines differ', () => {
    const columns = [0, 1, 2].map((index) =>
      createColumn(`column ${'xyz'[index]}`, 80 + index * 290, 260, index * 0.4, 9),
    );
    expectText(columns.flat(), columns.map(joinLines).join('\n\n'));
  });

  test('right-to-left columns are read from the right', () => {
    const right = createColumn('עמודה ימנית', 515, 385, 0, 5);
    const left = createColumn('עמודה שמאלית', 100, 385, 0, 5);
    expectText([...left, ...right], `${joinLines(right)}\n\n${joinLines(left)}`);
  });

  test('a right-to-left label precedes the amount on its left', () => {
    const lines = createTable([
      ['900', 'الإيجار'],
      ['1800', 'التأمين'],
    ]);
    expectText(lines, 'الإيجار 900\nالتأمين 1800');
  });

  test('a larger gap between lines is a paragraph break', () => {
    const paragraphs = [createColumn('one', 100, 800, 0, 3), createColumn('two', 100, 800, 3.6, 4)];
    expectText(paragraphs.flat(), paragraphs.map(joinLines).join('\n\n'));
  });
});

test.each([
  ['a sentence that runs on', 'The tenant pays the rent on the', 'first day.', ' '],
  ['a finished sentence', 'The tenant pays the whole rent.', 'It is due today.', '\n'],
  ['a list item', 'The tenant pays all of the rent', 'b) and the heating', '\n'],
  ['a receipt', 'Milk one litre 2 x 1.20 2.40', 'Bread 3.10', '\n'],
  ['an address', 'Site office', 'near the gate', '\n'],
])('%s: "%s" and "%s" are joined by %j', (_, firstText, secondText, expectedSeparator) => {
  const lines = [createLine(firstText, 100, 0), createLine(secondText, 100, 1)];
  expect(readText(lines)).toBe(firstText + expectedSeparator + secondText);
});

test('double spacing is not taken for paragraphs', () => {
  const lines = [0, 1, 2, 3].map((index) => createLine(`line ${index}`, 100, index * 1.7, 700));
  expect(readText(lines)).toBe(joinLines(lines));
});

test('blank lines are dropped', () => {
  expect(readText([createLine(' \n', 100, 0)])).toBe('');
});

test('no lines give no text', () => {
  expect(readText([])).toBe('');
});

test('every line appears exactly once, whatever the frames', () => {
  const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const frame = fc.record({
    x: fraction,
    y: fraction,
    width: fraction,
    height: fraction.map((value) => value / 20),
  });
  fc.assert(
    fc.property(fc.array(frame, { maxLength: 40, size: 'max' }), (frames) => {
      const spans = frames.map((item, index) => ({ text: `linetextnumber${index}`, frame: item }));
      const ordered = orderLines(spans, PAGE_SIZE).flatMap((row) => row.spans);
      expect(ordered.map(({ text }) => text).sort()).toEqual(spans.map(({ text }) => text).sort());
    }),
  );
});
