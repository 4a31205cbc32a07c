import { useState } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { MAX_PRESET_NAME_LENGTH, validatePreset } from '@/domain/watermarkPreset';

import { sectionStyles, type SectionProps } from './ContentSection';

interface PresetSectionProps extends SectionProps {
  canDelete: boolean;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function PresetSection(props: PresetSectionProps) {
  const { draft, onChange, canDelete, onDuplicate, onDelete } = props;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup title="Preset">
        <View style={sectionStyles.field}>
          <TextField
            label="Name"
            value={draft.name}
            onChangeText={(name) => onChange({ name })}
            maximumLength={MAX_PRESET_NAME_LENGTH}
            errorMessage={validatePreset(draft).name}
          />
        </View>
        <Row icon="copy-outline" tone="blue" title="Duplicate preset" onPress={onDuplicate} />
        {canDelete && (
          <Row icon="trash-outline" title="Delete preset" onPress={() => setIsConfirming(true)} />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={`Delete “${draft.name}”?`}
          message="Photos that were stamped with it stay as they are."
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
