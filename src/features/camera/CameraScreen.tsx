import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function CameraScreen() {
  return (
    <Screen variant="immersive">
      <PageHeader title="Camera" />
    </Screen>
  );
}
