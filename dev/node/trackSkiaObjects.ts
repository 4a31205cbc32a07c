import { Skia } from '@shopify/react-native-skia';

export interface SkiaObjectTracker {
  /** The type names of the objects that were created while tracking and are not disposed. */
  listLiveObjects(): string[];
  /** The highest total of live images and surfaces, at four bytes a pixel. */
  getPeakPixelByteCount(): number;
  stop(): void;
}

/** Skia's wrapper of a CanvasKit object. */
interface HostObject {
  __typename__: string;
  ref: { isDeleted(): boolean; width(): number; height(): number };
}

/** A canvas belongs to its surface, and the native paragraph builder has no `dispose`. */
const UNOWNED_TYPES = ['Canvas', 'ParagraphBuilder'];
const PIXEL_TYPES = ['Image', 'Surface'];

function isHostObject(value: unknown): value is HostObject {
  return typeof (value as Partial<HostObject> | null)?.ref?.isDeleted === 'function';
}

function listMethodNames(object: object): string[] {
  const prototype = Object.getPrototypeOf(object);
  const inherited = prototype === Object.prototype ? [] : Object.getOwnPropertyNames(prototype);
  return [...Object.keys(object), ...inherited].filter(
    (name) => name !== 'constructor' && typeof Reflect.get(object, name) === 'function',
  );
}

/** Observes every object that Skia's factories, and the objects they create, return. */
export function trackSkiaObjects(): SkiaObjectTracker {
  const seenObjects = new WeakSet<object>();
  let ownedObjects: HostObject[] = [];
  let peakPixelByteCount = 0;

  const listLive = () => (ownedObjects = ownedObjects.filter(({ ref }) => !ref.isDeleted()));

  function recordResult(result: unknown): void {
    if (!isHostObject(result) || seenObjects.has(result)) return;
    seenObjects.add(result);
    if (result.__typename__ !== 'Canvas') observeMethods(result);
    if (UNOWNED_TYPES.includes(result.__typename__)) return;
    ownedObjects.push(result);
    const pixelByteCount = listLive()
      .filter((object) => PIXEL_TYPES.includes(object.__typename__))
      .reduce((total, { ref }) => total + ref.width() * ref.height() * 4, 0);
    peakPixelByteCount = Math.max(peakPixelByteCount, pixelByteCount);
  }

  function observeMethods(object: object): () => void {
    const methods = listMethodNames(object).map((name) => [name, Reflect.get(object, name)]);
    for (const [name, method] of methods) {
      Reflect.set(object, name, (...parameters: unknown[]) => {
        const result = method.apply(object, parameters);
        recordResult(result);
        return result;
      });
    }
    return () => methods.forEach(([name, method]) => Reflect.set(object, name, method));
  }

  const factories = Object.values(Skia).filter((value) => value && typeof value === 'object');
  const restoreFunctions = [Skia, ...factories].map(observeMethods);
  return {
    listLiveObjects: () => listLive().map((object) => object.__typename__),
    getPeakPixelByteCount: () => peakPixelByteCount,
    stop: () => restoreFunctions.forEach((restore) => restore()),
  };
}
