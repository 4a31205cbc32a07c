/** The Scanner's bar owns the torch; each tab owns its camera. */
export interface ScannerTabProps {
  isTorchOn: boolean;
  onTorchAvailabilityChange: (isAvailable: boolean) => void;
}
