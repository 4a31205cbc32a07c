import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function EditorScreen() {
  return (
    <Screen variant="immersive">
      <PageHeader title="Editor" />
    </Screen>
  );
}
