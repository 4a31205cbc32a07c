import { RowGroup } from '@/components/Card';
import { NavigationBar } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen, ScreenContent } from '@/components/Screen';

export function PrivacyScreen() {
  return (
    <Screen>
      <NavigationBar title="Privacy" />
      <ScreenContent>
        <RowGroup title="What stays on this phone">
          <Row
            icon="hardware-chip-outline"
            tone="green"
            title="All processing"
            subtitle="Stamps, edits, Night, Portrait, codes and text recognition work offline."
          />
          <Row
            icon="lock-closed-outline"
            tone="green"
            title="Captures and scans"
            subtitle="Jotlens has no account, server or analytics. Its data is left out of phone backups."
          />
          <Row
            icon="location-outline"
            tone="green"
            title="Your location"
            subtitle="Read only while the camera is open and Save location or a place stamp is on."
          />
        </RowGroup>
        <RowGroup title="What can leave it">
          <Row
            icon="images-outline"
            tone="amber"
            title="Your photo library"
            subtitle="Kept captures are copied there, with any saved location. The library may sync to your cloud."
          />
          <Row
            icon="share-outline"
            tone="amber"
            title="What you share or copy"
            subtitle="Saved location is removed from shared files unless you include it. Stamps stay visible."
          />
          <Row
            icon="map-outline"
            tone="amber"
            title="Place names"
            subtitle="If a stamp shows a place name, your phone sends coordinates to its map service."
          />
          <Row
            icon="link-outline"
            tone="amber"
            title="Links you open"
            subtitle="A scanned link goes to your browser, after you confirm its address."
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
