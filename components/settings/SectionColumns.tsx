import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconSquare } from '../ui/IconSquare';
import { SECTIONS, type SectionName } from './sections';

const COLUMNS: readonly (readonly SectionName[])[] = [
  ['measuring', 'rally', 'display', 'privacy'],
  ['tiles', 'remote'],
];

/** The settings on a tablet: every section on one page. */
export function SectionColumns(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.columns}>
      {COLUMNS.map((names) => (
        <View key={names.join()} style={styles.column}>
          {names.map((name) => (
            <Section key={name} name={name} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function Section({ name }: { name: SectionName }): ReactElement {
  const { t } = useTranslation();
  const { icon, Content } = SECTIONS[name];
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconSquare name={icon} size={36} />
        <AppText role="heading" variant="title">
          {t(`settings.section.${name}`)}
        </AppText>
      </View>
      <Card style={name === 'tiles' && styles.tilesCard}>
        <Content />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  column: { flex: 1, gap: spacing.lg },
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // High enough for the whole list, so that it does not scroll inside the page.
  tilesCard: { height: 695 },
});
