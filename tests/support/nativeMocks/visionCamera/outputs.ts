const createOutput = (kind, options) => ({
  // Marks the object as crossing worklet runtimes by reference.
  __typename__: 'HybridObject',
  kind,
  options,
  outputOrientation: 'up',
});

export const createPreviewOutput = () => createOutput('preview', {});

function getAttachment(phone, output) {
  const attachment = phone.connection?.outputs.find((entry) => entry.output === output);
  if (!attachment) throw new Error('The output is not yet connected to the CameraSession!');
  return attachment;
}

export function createPhotoOutput(phone, options) {
  const isAndroid = phone.platform === 'android';
  const output = {
    ...createOutput('photo', options),
    async capturePhoto(settings, callbacks) {
      if (!callbacks) throw new Error('`capturePhoto` expected 2 arguments, but received 1!');
      const { mirrorMode } = getAttachment(phone, output);
      const { input } = phone.connection;
      if (isAndroid && settings.flashMode !== 'off' && !input.hasFlash) {
        throw new Error('No flash unit');
      }
      const bytes = phone.jpegBytes.slice();
      const photo = {
        settings,
        orientation: output.outputOrientation,
        manualExposure: phone.controls.manualExposure,
        isMirrored:
          mirrorMode === 'on' || (isAndroid && mirrorMode === 'auto' && input.position === 'front'),
        isDisposed: false,
        // Android returns a view of the image, which is invalid after `dispose`.
        getFileDataAsync: async () => (isAndroid ? bytes : bytes.slice()).buffer,
        dispose() {
          photo.isDisposed = true;
          bytes.fill(0);
        },
      };
      phone.photos.push(photo);
      return photo;
    },
  };
  return output;
}

function createRecorder(phone, settings) {
  const recorder = {
    settings,
    isRecording: false,
    /** Ends the recording as the system does, with `error` or without. */
    finalize: (error = null) => {},
    async startRecording(onFinished, onError) {
      if (phone.recorders.some(({ isRecording }) => isRecording)) {
        throw new Error('Active recording already in progress!');
      }
      recorder.finalize = (error = null) => {
        recorder.isRecording = false;
        if (error) onError(error);
        else onFinished(settings.filePath, 'stopped');
      };
      recorder.isRecording = true;
      await phone.waitForRecordingStart();
    },
    async stopRecording() {
      if (phone.platform === 'android' && !recorder.isRecording) {
        throw new Error('Not currently recording!');
      }
      // On iOS every recorder stops whatever its output is recording.
      const active = phone.recorders.find(({ isRecording }) => isRecording);
      if (active) setTimeout(() => active.finalize(), 20);
    },
  };
  phone.recorders.push(recorder);
  return recorder;
}

export const createVideoOutput = (phone, options) => ({
  ...createOutput('video', options),
  createRecorder: async (settings) => createRecorder(phone, settings),
});

export function createFrameOutput(options) {
  const output = {
    ...createOutput('frame', options),
    thread: { isCurrent: false },
    onFrame: undefined,
    setOnFrameCallback(onFrame) {
      if (!output.thread.isCurrent) {
        throw new Error("setOnFrameCallback(...) must be called on the FrameOutput's `thread`!");
      }
      output.onFrame = onFrame;
    },
  };
  return output;
}

export function createObjectOutput(phone, options) {
  if (phone.platform === 'android') throw new Error('CameraObjectOutput is not available!');
  const output = {
    ...createOutput('object', options),
    onObjectsScanned: undefined,
    setOnObjectsScannedCallback: (callback) => (output.onObjectsScanned = callback),
  };
  return output;
}

export const createBarcodeScannerOutput = (options) => ({
  ...createOutput('barcode', options),
  currentResolution: { width: 1280, height: 960 },
});
