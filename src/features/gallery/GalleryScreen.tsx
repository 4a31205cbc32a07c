import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function GalleryScreen() {
  return (
    <Screen variant="tab">
      <PageHeader title="Gallery" />
    </Screen>
  );
}
