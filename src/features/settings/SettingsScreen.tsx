import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function SettingsScreen() {
  return (
    <Screen variant="tab">
      <PageHeader title="Settings" />
    </Screen>
  );
}
