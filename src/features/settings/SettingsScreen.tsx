import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { getActivePreset } from '@/application/preferences';
import { RowGroup } from '@/components/Card';
import { PageHeader } from '@/components/Header';
import { Row, SwitchRow } from '@/components/Row';
import { Screen, ScreenContent } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatByteCount } from '@/domain/text';
import { useServices } from '@/services/ServicesProvider';
import { useLocationAccess } from '@/store/useLocationAccess';
import { usePreferences, useSettings, useUpdateSettings } from '@/store/usePreferences';
import { useResolvedValue } from '@/store/useResolvedValue';

import { PrivacyCard } from './PrivacyCard';

const PHOTO_FORMATS = [
  { value: 'jpeg', label: 'JPEG' },
  { value: 'heic', label: 'HEIC' },
] as const;
const VIDEO_RESOLUTIONS = [
  { value: '1080p', label: '1080p' },
  { value: '4k', label: '4K' },
] as const;

function StorageRow() {
  const { fileStorage } = useServices();
  const [storageText, setStorageText] = useState('…');
  useFocusEffect(
    useCallback(() => {
      fileStorage.getByteCount('').then(
        (byteCount) => setStorageText(formatByteCount(byteCount ?? 0)),
        () => setStorageText('Unknown'),
      );
    }, [fileStorage]),
  );
  return <Row icon="pie-chart-outline" tone="blue" title="Storage used" value={storageText} />;
}

export function SettingsScreen() {
  const { camera, heicEncoder, system } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const activePreset = usePreferences(getActivePreset);
  const requestLocationAccess = useLocationAccess('Save location');
  const features = useResolvedValue(() => camera.getFeatures());
  const supportsHeic = useResolvedValue(() => heicEncoder.isSupported());

  return (
    <Screen variant="tab">
      <PageHeader title="Settings" />
      <ScreenContent>
        <PrivacyCard />
        <RowGroup title="Capture">
          <SwitchRow
            icon="eye-outline"
            title="Preview before saving"
            isOn={settings.previewBeforeSave}
            onChange={(previewBeforeSave) => updateSettings({ previewBeforeSave })}
          />
          <SwitchRow
            icon="radio-button-on"
            title="Motion photos by default"
            isOn={settings.motionDefault}
            onChange={(motionDefault) => updateSettings({ motionDefault })}
          />
          {features?.canMuteShutter && (
            <SwitchRow
              icon="volume-medium-outline"
              title="Shutter sound"
              isOn={settings.shutterSound}
              onChange={(shutterSound) => updateSettings({ shutterSound })}
            />
          )}
        </RowGroup>
        <RowGroup title="Quality">
          <Row
            icon="image-outline"
            tone="blue"
            title="Photo format"
            value={supportsHeic ? '' : 'JPEG'}
          >
            {supportsHeic && (
              <SegmentedControl
                label="Photo format"
                options={PHOTO_FORMATS}
                value={settings.photoFormat}
                onChange={(photoFormat) => updateSettings({ photoFormat })}
              />
            )}
          </Row>
          <Row
            icon="videocam-outline"
            tone="blue"
            title="Video"
            value={features?.supports4k ? '' : '1080p'}
          >
            {features?.supports4k && (
              <SegmentedControl
                label="Video resolution"
                options={VIDEO_RESOLUTIONS}
                value={settings.videoResolution}
                onChange={(videoResolution) => updateSettings({ videoResolution })}
              />
            )}
          </Row>
        </RowGroup>
        <RowGroup title="Place and watermarks">
          <SwitchRow
            icon="location-outline"
            tone="green"
            title="Save location"
            subtitle="Adds coordinates to new captures"
            isOn={settings.saveLocation}
            onChange={async (isOn) =>
              updateSettings({ saveLocation: isOn && (await requestLocationAccess()) })
            }
          />
          <Row
            icon="pricetag-outline"
            tone="amber"
            title="Watermark presets"
            value={settings.watermarkOn ? activePreset.name : 'Off'}
            onPress={() => router.navigate('/watermark')}
          />
        </RowGroup>
        <RowGroup title="About">
          <StorageRow />
          <Row
            icon="document-text-outline"
            tone="amber"
            title="Open-source licences"
            onPress={() => router.navigate('/licences')}
          />
          <Row
            icon="information-circle-outline"
            tone="green"
            title="Version"
            value={system.appVersion}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
