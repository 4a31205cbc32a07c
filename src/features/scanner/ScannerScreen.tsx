import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function ScannerScreen() {
  return (
    <Screen variant="immersive">
      <PageHeader title="Scanner" />
    </Screen>
  );
}
