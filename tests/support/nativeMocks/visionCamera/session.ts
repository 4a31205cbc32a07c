import { createController, createControls } from './devices';

const MAXIMUM_OUTPUT_COUNT = 3;

/** Android opens its camera some time after `start` resolves, and resets it when it closes. */
export function createSession(phone) {
  const isAndroid = phone.platform === 'android';
  const listeners = { started: [], error: [], interruptionStarted: [], interruptionEnded: [] };
  const createSubscriber = (name) => (listener) => {
    listeners[name].push(listener);
    return { remove: () => listeners[name].splice(listeners[name].indexOf(listener), 1) };
  };
  const { activityIndex } = phone;
  let isStarted = false;

  phone.emitSessionEvent = (name, payload) =>
    listeners[name].forEach((listener) => listener(payload));

  function openCamera() {
    if (!isStarted || phone.isRunning || activityIndex !== phone.activityIndex) return;
    phone.isRunning = true;
    phone.emitSessionEvent('started');
  }

  function closeCamera() {
    phone.isRunning = false;
    if (isAndroid) phone.controls = createControls();
  }

  phone.restartCamera = () => {
    closeCamera();
    openCamera();
  };

  return {
    get isRunning() {
      return phone.isRunning;
    },
    async configure([connection]) {
      if (phone.permissions.camera !== 'authorized') {
        throw new Error('Camera Permission not yet granted!');
      }
      if (connection.outputs.length > MAXIMUM_OUTPUT_COUNT) throw new Error('Cannot add output!');
      const needsAudio = connection.outputs.some(({ output }) => output.options?.enableAudio);
      if (needsAudio && phone.permissions.microphone !== 'authorized') {
        throw new Error('Audio Permission not yet granted!');
      }
      phone.connection = connection;
      phone.configurationCount++;
      if (isAndroid) {
        closeCamera();
        setTimeout(openCamera, 50);
      }
      return [createController(phone, connection.input)];
    },
    async start() {
      isStarted = true;
      if (isAndroid) setTimeout(openCamera, 50);
      else openCamera();
    },
    async stop() {
      isStarted = false;
      closeCamera();
    },
    dispose: () => (phone.connection = null),
    addOnStartedListener: createSubscriber('started'),
    addOnErrorListener: createSubscriber('error'),
    addOnInterruptionStartedListener: createSubscriber('interruptionStarted'),
    addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
  };
}
