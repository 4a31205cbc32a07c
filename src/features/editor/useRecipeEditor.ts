import { useEffect, useReducer, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createHistory, reduceHistory } from '@/domain/editor/history';
import type { EditSource, Recipe } from '@/domain/editor/recipe';

export interface RecipeEditor {
  /** The recipe after the last finished step. */
  recipe: Recipe;
  /** What the preview draws. A drag changes it on the UI thread, and calls `change` at its end. */
  draft: SharedValue<Recipe>;
  /** The grid photo that is chosen for zooming or swapping. */
  selectedIndex: number | null;
  selectGridPhoto: (index: number | null) => void;
  canUndo: boolean;
  canRedo: boolean;
  /** Adds one undo step. */
  change: (changes: Partial<Recipe>) => void;
  undo: () => void;
  redo: () => void;
  reset: () => void;
}

export function useRecipeEditor(source: EditSource): RecipeEditor {
  const [history, dispatch] = useReducer(reduceHistory, source, createHistory);
  const recipe = history.present;
  const draft = useSharedValue(recipe);
  useEffect(() => draft.set(recipe), [draft, recipe]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const foundIndex = recipe.gridPhotos.findIndex((photo) => photo.source.id === selectedId);
  return {
    recipe,
    draft,
    selectedIndex: recipe.template === 'grid' && foundIndex !== -1 ? foundIndex : null,
    selectGridPhoto: (index) =>
      setSelectedId(index === null ? null : recipe.gridPhotos[index].source.id),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    change: (changes) => dispatch({ type: 'change', changes }),
    undo: () => dispatch({ type: 'undo' }),
    redo: () => dispatch({ type: 'redo' }),
    reset: () => dispatch({ type: 'reset' }),
  };
}
