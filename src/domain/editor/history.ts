import { createRecipe, type EditSource, type Recipe } from './recipe';

export interface EditHistory {
  past: Recipe[];
  present: Recipe;
  future: Recipe[];
}

export type HistoryAction =
  { type: 'change'; changes: Partial<Recipe> } | { type: 'undo' | 'redo' | 'reset' };

function isSameValue(first: unknown, second: unknown): boolean {
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object') {
    return first === second;
  }
  // A value that has crossed runtimes can have its keys in another order.
  const keys = Object.keys({ ...first, ...second });
  return keys.every((key) => isSameValue(Reflect.get(first, key), Reflect.get(second, key)));
}

export function createHistory(source: EditSource): EditHistory {
  return { past: [], present: createRecipe(source), future: [] };
}

export function hasChanges(recipe: Recipe): boolean {
  return !isSameValue(recipe, createRecipe(recipe.source));
}

function addStep(history: EditHistory, recipe: Recipe): EditHistory {
  if (isSameValue(recipe, history.present)) return history;
  return { past: [...history.past, history.present], present: recipe, future: [] };
}

/** A change that has no effect adds no step. Reset is a step, so it can be undone. */
export function reduceHistory(history: EditHistory, action: HistoryAction): EditHistory {
  const { past, present, future } = history;
  switch (action.type) {
    case 'change':
      return addStep(history, { ...present, ...action.changes });
    case 'reset':
      return addStep(history, createRecipe(present.source));
    case 'undo':
      if (past.length === 0) return history;
      return {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      };
    case 'redo':
      if (future.length === 0) return history;
      return { past: [...past, present], present: future[0], future: future.slice(1) };
  }
}
