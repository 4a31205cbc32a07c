import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { NavigationBar } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import licences from '@assets/licences.json';

type Notice = (typeof licences.notices)[number];

export function LicencesScreen() {
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  return (
    <Screen>
      <NavigationBar title="Licences" />
      <FlashList
        data={licences.notices}
        keyExtractor={(notice) => notice.name}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <Card>
              <Row title={item.name} subtitle={item.licence} onPress={() => setOpenNotice(item)} />
            </Card>
          </View>
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          {openNotice.paragraphIndexes.map((paragraphIndex, position) => (
            <Text key={position} variant="secondary" selectable>
              {licences.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  item: { paddingBottom: spacing.sm },
});
