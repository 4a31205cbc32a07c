import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { escapeInvisibleCharacters } from '@/domain/codes/describeCode';
import type { FieldName, PayloadField } from '@/domain/codes/payload';
import { spacing } from '@/theme';

/** Of fixed length, so that it does not reveal the password's. */
const PASSWORD_MASK = '••••••••••';

const FIELD_LABELS: Record<FieldName, string> = {
  ssid: 'Network',
  password: 'Password',
  security: 'Security',
  visibility: 'Visibility',
  eapMethod: 'EAP method',
  phase2Method: 'Phase 2 method',
  identity: 'Identity',
  anonymousIdentity: 'Anonymous identity',
  name: 'Name',
  organization: 'Organisation',
  jobTitle: 'Job title',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  website: 'Website',
  note: 'Note',
  cc: 'Cc',
  bcc: 'Bcc',
  subject: 'Subject',
  message: 'Message',
  coordinates: 'Coordinates',
  place: 'Place',
};

interface FieldRowProps {
  field: PayloadField;
  isPasswordShown: boolean;
  onTogglePassword: () => void;
  onCopy: (text: string, subject: string) => void;
}

export function FieldRow({ field, isPasswordShown, onTogglePassword, onCopy }: FieldRowProps) {
  const label = FIELD_LABELS[field.name];
  const isPassword = field.name === 'password';
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="secondary" color="secondaryText">
          {label}
        </Text>
        {isPassword && !isPasswordShown ? (
          <Text variant="rowTitle" accessibilityLabel="Hidden" onPress={onTogglePassword}>
            {PASSWORD_MASK}
          </Text>
        ) : (
          <Text variant="rowTitle">{escapeInvisibleCharacters(field.value)}</Text>
        )}
      </View>
      {isPassword && (
        <IconButton
          icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
          label={isPasswordShown ? 'Hide password' : 'Show password'}
          onPress={onTogglePassword}
        />
      )}
      <IconButton
        icon="copy-outline"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => onCopy(field.value, label)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingLeft: 14, paddingRight: spacing.xs },
  texts: { flex: 1, paddingVertical: 10 },
});
