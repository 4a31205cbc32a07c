import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function ReviewScreen() {
  return (
    <Screen variant="immersive">
      <PageHeader title="Review" />
    </Screen>
  );
}
