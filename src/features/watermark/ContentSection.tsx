import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Row, SwitchRow } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { getLocalTime } from '@/domain/time';
import { formatStampTime } from '@/domain/watermark';
import {
  MAX_NOTE_LENGTH,
  TIME_FORMATS,
  validatePreset,
  type WatermarkPreset,
} from '@/domain/watermarkPreset';
import { useLocationAccess } from '@/store/useLocationAccess';

import { PLACE_STYLE_OPTIONS, TIME_FORMAT_LABELS } from './presetOptions';
import type { PresetChanges } from './usePresetDraft';

export interface SectionProps {
  draft: WatermarkPreset;
  onChange: (changes: PresetChanges) => void;
}

export function ContentSection({ draft, onChange }: SectionProps) {
  const [openSheet, setOpenSheet] = useState<'time' | 'place' | null>(null);
  const [exampleTime] = useState(getLocalTime);
  const requestLocationAccess = useLocationAccess('The place stamp');
  const placeStyle = PLACE_STYLE_OPTIONS.find(({ value }) => value === draft.placeStyle);

  return (
    <>
      <RowGroup title="Show">
        <SwitchRow
          icon="time-outline"
          title="Time"
          subtitle={formatStampTime(exampleTime, draft.timeFormat)}
          isOn={draft.showTime}
          onChange={(showTime) => onChange({ showTime })}
        />
        {draft.showTime && (
          <Row
            title="Time format"
            value={TIME_FORMAT_LABELS[draft.timeFormat]}
            onPress={() => setOpenSheet('time')}
          />
        )}
        <SwitchRow
          icon="location-outline"
          tone="green"
          title="Place"
          subtitle={draft.showPlace ? 'The sample shows an example' : 'Where the photo was taken'}
          isOn={draft.showPlace}
          onChange={async (isOn) =>
            onChange({ showPlace: isOn && (await requestLocationAccess()) })
          }
        />
        {draft.showPlace && (
          <Row
            title="Show place as"
            value={placeStyle?.label}
            onPress={() => setOpenSheet('place')}
          />
        )}
        <View style={sectionStyles.field}>
          <TextField
            label="Note"
            placeholder="Site, job or a few words"
            value={draft.customText}
            onChangeText={(customText) => onChange({ customText })}
            maximumLength={MAX_NOTE_LENGTH}
            errorMessage={validatePreset(draft).content}
          />
        </View>
      </RowGroup>

      {openSheet === 'time' && (
        <ChoiceSheet
          title="Time format"
          options={TIME_FORMATS.map((value) => ({
            value,
            label: TIME_FORMAT_LABELS[value],
            description: formatStampTime(exampleTime, value),
          }))}
          value={draft.timeFormat}
          onChange={(timeFormat) => onChange({ timeFormat })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'place' && (
        <ChoiceSheet
          title="Show place as"
          options={PLACE_STYLE_OPTIONS}
          value={draft.placeStyle}
          onChange={(value) => onChange({ placeStyle: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export const sectionStyles = StyleSheet.create({
  field: { padding: 14 },
});
