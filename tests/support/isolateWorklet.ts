import vm from 'node:vm';

import { Skia } from '@shopify/react-native-skia';

/** Values that cross runtimes by reference, as JSI host objects do on a phone. */
const isHostObject = (value) => value === Skia || typeof value.__typename__ === 'string';

/** CanvasKit checks typed arrays with `instanceof`, so both contexts share their constructors. */
const SHARED_GLOBALS = {
  ArrayBuffer,
  DataView,
  Float32Array,
  Float64Array,
  Int8Array,
  Int16Array,
  Int32Array,
  Uint8Array,
  Uint8ClampedArray,
  Uint16Array,
  Uint32Array,
};

function transferValue(value, context, path) {
  if (typeof value === 'function') {
    if (!value.__workletHash) {
      return () => {
        throw new Error(`${path} was called from a worklet but is not a worklet.`);
      };
    }
    const unpacked = { __closure: transferValue(value.__closure, context, path), _recur: null };
    unpacked._recur = vm.runInContext(`(${value.__initData.code}\n)`, context).bind(unpacked);
    return unpacked._recur;
  }
  if (value === null || typeof value !== 'object') return value;
  if (isHostObject(value) || ArrayBuffer.isView(value) || value instanceof RegExp) return value;
  if (Array.isArray(value)) {
    return value.map((item, index) => transferValue(item, context, `${path}[${index}]`));
  }
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`${path} is a class instance, which a worklet cannot capture.`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      transferValue(item, context, `${path}.${key}`),
    ]),
  );
}

/**
 * Evaluates the serialized code and closure of `worklet` in an empty context, as a worklet
 * runtime does. The result throws where the worklet depends on anything it cannot capture.
 */
export function isolateWorklet(worklet) {
  return transferValue(worklet, vm.createContext({ ...SHARED_GLOBALS }), worklet.name);
}
