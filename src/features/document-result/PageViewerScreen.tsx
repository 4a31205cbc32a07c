import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { NavigationBar } from '@/components/Header';
import { StoredImage } from '@/components/StoredImage';
import { useLayoutSize } from '@/components/useLayoutSize';
import type { ScanPage } from '@/domain/documents/page';
import { fitRect } from '@/domain/geometry';

import { PageLoader } from './PageLoader';

const MAX_SCALE = 5;

function ZoomablePage({ page }: { page: ScanPage }) {
  const [stageSize, handleStageLayout] = useLayoutSize();
  const image = page.image ?? page.source;
  const rect = stageSize && fitRect(image, stageSize);
  return (
    <>
      <NavigationBar title="Page" backIcon="close" />
      <View style={styles.stage} onLayout={handleStageLayout}>
        {rect && (
          <ResumableZoom extendGestures maxScale={MAX_SCALE}>
            <StoredImage
              path={image.uri}
              placeholderPath={page.image?.thumbnailUri}
              label="Scanned page"
              failureMessage="This page’s image is missing or damaged."
              isFullResolution
              style={{ width: rect.width, height: rect.height }}
            />
          </ResumableZoom>
        )}
      </View>
    </>
  );
}

export function PageViewerScreen() {
  return <PageLoader>{(page) => <ZoomablePage page={page} />}</PageLoader>;
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
