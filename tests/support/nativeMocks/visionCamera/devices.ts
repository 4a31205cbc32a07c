/** Like CameraX when a newer command, or the camera closing, supersedes a command. */
const createCancellationError = (reason) =>
  new Error(`androidx.camera.core.CameraControl$OperationCanceledException: ${reason}`);

function createDevice(position, type, properties = {}) {
  const isBack = position === 'back';
  return {
    position,
    type,
    physicalDevices: [],
    zoomLensSwitchFactors: [],
    minZoom: 1,
    maxZoom: 123.75,
    hasFlash: isBack,
    hasTorch: isBack,
    supportsFocusMetering: isBack,
    supportsExposureMetering: true,
    supportsExposureBias: true,
    minExposureBias: -8,
    maxExposureBias: 8,
    supportsExposureLocking: true,
    supportsWhiteBalanceLocking: true,
    maxWhiteBalanceGain: 4,
    getSupportedResolutions: () => [
      { width: 1920, height: 1080 },
      { width: 3840, height: 2160 },
    ],
    ...properties,
  };
}

const WITHOUT_MANUAL_CONTROLS = {
  supportsExposureLocking: false,
  supportsWhiteBalanceLocking: false,
};

/** A phone with three back lenses. The first device at each position is its default. */
export function createDevices(platform) {
  if (platform === 'ios') {
    return [
      createDevice('back', 'wide-angle'),
      createDevice('back', 'triple', {
        physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'].map((type) => ({ type })),
        zoomLensSwitchFactors: [2, 6],
        ...WITHOUT_MANUAL_CONTROLS,
      }),
      createDevice('front', 'wide-angle'),
    ];
  }
  const ranges = { maxZoom: 8, minExposureBias: -2, maxExposureBias: 2 };
  return [
    createDevice('back', 'triple', {
      ...ranges,
      physicalDevices: [{ type: 'unknown' }, { type: 'unknown' }, { type: 'unknown' }],
      minZoom: 0.5,
    }),
    createDevice('front', 'wide-angle', { ...ranges, ...WITHOUT_MANUAL_CONTROLS }),
  ];
}

export const createControls = () => ({
  zoom: 1,
  torchMode: 'off',
  exposureBias: 0,
  manualExposure: null,
  whiteBalanceGains: null,
  focus: null,
});

function assertInRange(name, value, minimum, maximum) {
  if (!(value >= minimum && value <= maximum)) {
    throw new Error(`\`${name}\` is not within ${minimum}...${maximum}! (Received: ${value})`);
  }
}

/** Writes to `phone.controls`. Android's manual controls are those of the patched library. */
export function createController(phone, device) {
  const isAndroid = phone.platform === 'android';
  let cancelMetering = () => {};

  const createCommand =
    (run) =>
    async (...parameters) => {
      if (isAndroid && !phone.isRunning) throw createCancellationError('Camera is not active.');
      await run(...parameters);
    };

  const controller = {
    device,
    minZoom: device.minZoom,
    maxZoom: device.maxZoom,
    minISO: 33.5,
    maxISO: 3200,
    minExposureDuration: 0.000014,
    maxExposureDuration: 1,
    get exposureBias() {
      return phone.controls.exposureBias;
    },
    get iso() {
      return phone.controls.manualExposure?.iso ?? phone.sceneExposure.iso;
    },
    get exposureDuration() {
      const { manualExposure, exposureBias } = phone.controls;
      return manualExposure?.duration ?? phone.sceneExposure.duration * 2 ** exposureBias;
    },
    setZoom: createCommand((zoom) => {
      assertInRange('zoom', zoom, device.minZoom, device.maxZoom);
      phone.controls.zoom = zoom;
    }),
    setTorchMode: createCommand((mode) => {
      if (!device.hasTorch && (isAndroid || mode === 'on')) throw new Error('No flash unit');
      phone.controls.torchMode = mode;
    }),
    setExposureBias: createCommand((ev) => {
      assertInRange('exposure', ev, device.minExposureBias, device.maxExposureBias);
      phone.controls.exposureBias = ev;
    }),
    setExposureLocked: createCommand((duration, iso) => {
      if (!device.supportsExposureLocking) throw new Error('Custom exposure is not supported.');
      const storedDuration = Math.trunc(duration * 1e6) / 1e6;
      assertInRange('duration', storedDuration, controller.minExposureDuration, 1);
      assertInRange('iso', iso, controller.minISO, controller.maxISO);
      phone.controls.manualExposure = { duration, iso };
    }),
    convertWhiteBalanceTemperatureAndTintValues: ({ temperature }) => ({
      redGain: temperature / 2750,
      greenGain: 1,
      blueGain: 11000 / temperature,
    }),
    setWhiteBalanceLocked: createCommand((gains) => {
      if (!device.supportsWhiteBalanceLocking) throw new Error('Custom gains are not supported.');
      for (const [name, gain] of Object.entries(gains)) {
        assertInRange(name, gain, 1, device.maxWhiteBalanceGain);
      }
      phone.controls.whiteBalanceGains = gains;
    }),
    focusTo: createCommand((point, options) => {
      const { modes = ['AE', 'AF', 'AWB'] } = options;
      if (modes.length === 0) throw new Error('MeteringModes cannot be empty!');
      if (modes.includes('AF') && !device.supportsFocusMetering) {
        throw new Error('Metering Mode `AF` is not supported on this device!');
      }
      cancelMetering();
      if (modes.includes('AE')) phone.controls.manualExposure = null;
      if (modes.includes('AWB')) phone.controls.whiteBalanceGains = null;
      phone.controls.focus = { point, ...options };
      return new Promise((resolve, reject) => {
        setTimeout(resolve, 200);
        cancelMetering = () =>
          reject(
            isAndroid
              ? createCancellationError('Cancelled by another startFocusAndMetering()')
              : new Error('The metering operation has been canceled!'),
          );
      });
    }),
    resetFocus: createCommand(() => {
      cancelMetering();
      Object.assign(phone.controls, { manualExposure: null, whiteBalanceGains: null, focus: null });
    }),
  };
  return controller;
}
