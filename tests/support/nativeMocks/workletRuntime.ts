import { isolateWorklet } from '../isolateWorklet';

export const createWorkletRuntime = jest.fn(({ name }) => ({ name }));

export function createSynchronizable(initialValue) {
  let value = initialValue;
  return {
    // The marker makes `isolateWorklet` pass the object by reference, as the library does.
    __typename__: 'Synchronizable',
    getBlocking: () => value,
    setBlocking: (newValue) => void (value = newValue),
  };
}

/** Runs the serialized code of the worklet and of its worklet arguments in an empty context. */
export async function runOnRuntimeAsync(_runtime, worklet, ...args) {
  const transferredArgs = args.map((arg) =>
    typeof arg === 'function' ? isolateWorklet(arg) : arg,
  );
  try {
    return isolateWorklet(worklet)(...transferredArgs);
  } catch (error) {
    // Only an error's name, message and stack cross runtimes.
    throw new Error(error.message);
  }
}
