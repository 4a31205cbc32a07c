import type { ScannerTabProps } from '../scannerTab';

export function DocumentScanner(_props: ScannerTabProps) {
  return null;
}
