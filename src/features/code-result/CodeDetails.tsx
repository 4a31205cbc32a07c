import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card, RowGroup } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { PAYLOAD_ICONS } from '@/components/payloadIcons';
import { ScreenContent } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  escapeInvisibleCharacters,
  FORMAT_LABELS,
  mayContainPassword,
  TYPE_LABELS,
} from '@/domain/codes/describeCode';
import { parseCode } from '@/domain/codes/parseCode';
import type { Scan } from '@/domain/scan';
import { formatDayLabel, formatTime, getLocalTime } from '@/domain/time';
import { useServices } from '@/services/ServicesProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { spacing } from '@/theme';

import { FieldRow } from './FieldRow';
import { InsetBox } from './InsetBox';
import { OpenLinkSheet } from './OpenLinkSheet';

export function CodeDetails({ scan }: { scan: Scan }) {
  const { system } = useServices();
  const { run } = useAsyncAction();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [isConfirmingOpen, setIsConfirmingOpen] = useState(false);
  const code = parseCode(scan.codeFormat ?? 'qr', scan.payload ?? '');
  const time = getLocalTime(Date.parse(scan.createdAt));
  const hasFields = code.fields.length > 0;

  const togglePassword = () => setIsPasswordShown(!isPasswordShown);
  const copyText = (text: string, subject?: string) =>
    run(async () => {
      await system.copyText(text);
      showToast({ message: subject ? `${subject} copied` : 'Copied', tone: 'success' });
    }, 'Couldn’t copy. Try again.');

  const payload =
    mayContainPassword(code) && !isPasswordShown ? (
      <Button label="Show full text" icon="eye-outline" variant="plain" onPress={togglePassword} />
    ) : (
      <InsetBox>
        <Text>{escapeInvisibleCharacters(code.text)}</Text>
      </InsetBox>
    );

  return (
    <>
      <ScreenContent>
        <Card style={styles.card}>
          <View style={styles.summary}>
            <IconTile {...PAYLOAD_ICONS[code.type]} size={60} />
            {/* The end of a host names its owner, so a host is never cut short. */}
            <Text
              variant="title"
              role="heading"
              isCentered
              numberOfLines={code.link ? undefined : 2}
              style={styles.title}
            >
              {code.link?.host ?? scan.title}
            </Text>
            <Text variant="secondary" color="secondaryText" isCentered>
              {TYPE_LABELS[code.type]} · {FORMAT_LABELS[code.format]} · {formatDayLabel(time)},{' '}
              {formatTime(time, 'HH:mm')}
            </Text>
          </View>
          {!hasFields && payload}
        </Card>
        {hasFields && (
          <RowGroup>
            {code.fields.map((field, index) => (
              <FieldRow
                key={index}
                field={field}
                isPasswordShown={isPasswordShown}
                onTogglePassword={togglePassword}
                onCopy={copyText}
              />
            ))}
          </RowGroup>
        )}
        {hasFields && (
          <RowGroup title="Text in the code">
            <View style={styles.payload}>{payload}</View>
          </RowGroup>
        )}
        <ButtonRow>
          <Button
            label="Copy"
            icon="copy-outline"
            variant={code.link || hasFields ? 'secondary' : 'primary'}
            onPress={() => copyText(code.text)}
          />
          {code.link && (
            <Button label="Open" icon="open-outline" onPress={() => setIsConfirmingOpen(true)} />
          )}
        </ButtonRow>
      </ScreenContent>
      {isConfirmingOpen && code.link && (
        <OpenLinkSheet link={code.link} onClose={() => setIsConfirmingOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, paddingTop: 20 },
  summary: { alignItems: 'center', gap: spacing.xs },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  payload: { padding: spacing.sm },
});
