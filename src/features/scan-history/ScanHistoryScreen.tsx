import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function ScanHistoryScreen() {
  return (
    <Screen variant="tab">
      <PageHeader title="Scans" />
    </Screen>
  );
}
