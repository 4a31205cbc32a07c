import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  darkColors,
  fixedColors,
  ImmersiveTheme,
  spacing,
  useIsDark,
  useIsTextLarge,
} from '@/theme';

const SUMMARY = 'Everything is processed on this phone. Jotlens uploads nothing.';

export function PrivacyCard() {
  const backgroundColor = useIsDark() ? darkColors.card : fixedColors.navy;
  const isTextLarge = useIsTextLarge();
  return (
    <ImmersiveTheme>
      <Touchable
        label={`Private by design. ${SUMMARY}`}
        onPress={() => router.navigate('/privacy')}
        style={[styles.card, { backgroundColor }]}
      >
        {!isTextLarge && <IconTile name="shield-checkmark" size={48} />}
        <View style={styles.texts}>
          <Text variant="section">Private by design</Text>
          <Text variant="secondary" color="secondaryText">
            {SUMMARY}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
    </ImmersiveTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: 18,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
});
