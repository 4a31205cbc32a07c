'worklet';

export interface Disposable {
  dispose(): void;
}

/** Registers `object` for disposal at the end of the scope, and returns it. */
export type Track = <Tracked extends Disposable>(object: Tracked) => Tracked;

/** Runs `body`, then disposes what it tracked in reverse order, also when it throws. */
export function runWithDisposal<Result>(body: (track: Track) => Result): Result {
  const objects: Disposable[] = [];
  try {
    return body((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    for (const object of objects.reverse()) object.dispose();
  }
}
