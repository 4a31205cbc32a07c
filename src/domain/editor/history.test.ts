import fc from 'fast-check';

import { createHistory, hasChanges, reduceHistory } from './history';

const SOURCE = { id: 'source', width: 400, height: 300 };
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };
const RESET = { type: 'reset' };

const createChange = (changes) => ({ type: 'change', changes });
const applyActions = (actions, history = createHistory(SOURCE)) =>
  actions.reduce(reduceHistory, history);

const anyChanges = fc.record(
  {
    brightness: fc.integer({ min: -2, max: 2 }),
    filterId: fc.constantFrom(null, 'warm', 'mono'),
    template: fc.constantFrom('none', 'stamp'),
  },
  { requiredKeys: [], noNullPrototype: true },
);
const anyHistory = fc
  .array(fc.oneof(anyChanges.map(createChange), fc.constantFrom(UNDO, REDO, RESET)), {
    maxLength: 30,
  })
  .map((actions) => applyActions(actions));

test('redo inverts any number of undo steps', () => {
  fc.assert(
    fc.property(anyHistory, fc.nat(), (history, count) => {
      const stepCount = count % (history.past.length + 1);
      const actions = [...Array(stepCount).fill(UNDO), ...Array(stepCount).fill(REDO)];
      expect(applyActions(actions, history)).toEqual(history);
    }),
  );
});

test('undo inverts any number of redo steps', () => {
  fc.assert(
    fc.property(anyHistory, fc.nat(), (history, count) => {
      const stepCount = count % (history.future.length + 1);
      const actions = [...Array(stepCount).fill(REDO), ...Array(stepCount).fill(UNDO)];
      expect(applyActions(actions, history)).toEqual(history);
    }),
  );
});

test('undoing every step leaves no changes', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const { present } = applyActions(Array(history.past.length + 1).fill(UNDO), history);
      expect(hasChanges(present)).toBe(false);
    }),
  );
});

test('a change after an undo drops the redo steps', () => {
  const history = applyActions([
    createChange({ contrast: 5 }),
    UNDO,
    createChange({ contrast: 9 }),
  ]);
  expect(history.future).toEqual([]);
});

test('a change to equal values adds no step, whatever the key order', () => {
  expect(applyActions([createChange({ crop: { height: 1, width: 1, y: 0, x: 0 } })]).past).toEqual(
    [],
  );
});

test('reset can be undone', () => {
  const history = applyActions([createChange({ contrast: 5 }), RESET]);
  expect(hasChanges(history.present)).toBe(false);
  expect(reduceHistory(history, UNDO).present.contrast).toBe(5);
});
