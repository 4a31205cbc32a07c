import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function ViewerScreen() {
  return (
    <Screen variant="immersive">
      <PageHeader title="Viewer" />
    </Screen>
  );
}
