import type { FakeServices } from '@dev/fakes/createFakeServices';

/** `failure` rejects one step. The others end the process just before or just after it. */
export const FAULT_TYPES = ['failure', 'end_before', 'end_after'];

const OBSERVED_METHODS = {
  fileStorage: [
    'writeBytes',
    'move',
    'copy',
    'remove',
    'readBytes',
    'getByteCount',
    'listDirectory',
  ],
  photoLibrary: ['addAsset', 'deleteAssets'],
  videoExporter: ['getVideoInfo', 'exportVideo', 'writePoster'],
  connection: ['execAsync', 'runAsync', 'getAllAsync'],
};

const hangForever = () => new Promise(() => undefined);

/**
 * One process on the files, database and library of `services`. Each call to them is a step.
 * After the process has ended, none of its calls starts or returns.
 */
export function createFaultyProcess(services: FakeServices, connection) {
  let fault = null;
  const process = {
    stepCount: 0,
    hasEnded: false,
    /** Injects a fault `stepOffset` steps from now. */
    scheduleFault(type, stepOffset) {
      fault = { type, stepIndex: process.stepCount + stepOffset };
    },
    /** Ends the process as the system does: timers stop, and SQLite rolls back. */
    async end() {
      process.hasEnded = true;
      // Clearing the timers also resets the fake clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      await connection.execAsync('ROLLBACK').catch(() => undefined);
    },
    services: null,
  };

  async function runStep(name, parameters, perform) {
    // A failed ROLLBACK would leave the transaction open, which SQLite itself never does.
    const isStep = parameters[0] !== 'ROLLBACK';
    const faultType = isStep && process.stepCount++ === fault?.stepIndex ? fault.type : null;
    if (process.hasEnded) return hangForever();
    if (name === 'writeBytes' && (faultType === 'failure' || faultType === 'end_before')) {
      services.fileStorage.files.set(parameters[0], parameters[1].slice(0, 3));
    }
    if (faultType === 'failure') throw new Error(`Injected failure in ${name}.`);
    if (faultType === 'end_before') process.hasEnded = true;
    if (process.hasEnded) return hangForever();

    const result = perform();
    if (faultType === 'end_after') process.hasEnded = true;
    await Promise.allSettled([result]);
    return process.hasEnded ? hangForever() : result;
  }

  const observeMethods = (target, names) => ({
    ...target,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        (...parameters) => runStep(name, parameters, () => target[name](...parameters)),
      ]),
    ),
  });

  process.services = {
    ...services,
    fileStorage: observeMethods(services.fileStorage, OBSERVED_METHODS.fileStorage),
    photoLibrary: observeMethods(services.photoLibrary, OBSERVED_METHODS.photoLibrary),
    videoExporter: observeMethods(services.videoExporter, OBSERVED_METHODS.videoExporter),
    openDatabase: async () =>
      observeMethods(
        { ...connection, closeAsync: async () => undefined },
        OBSERVED_METHODS.connection,
      ),
  };
  return process;
}
