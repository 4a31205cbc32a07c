import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function WatermarkScreen() {
  return (
    <Screen variant="page">
      <PageHeader title="Watermark" />
    </Screen>
  );
}
