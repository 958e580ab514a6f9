import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius, spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { getSurfaceStyle } from '../ui/tones';
import { Touchable } from '../ui/Touchable';
import { SECTION_NAMES, SECTIONS, type SectionName } from './sections';

/** The settings on a phone: one section at a time. */
export function SectionTabs(): ReactElement {
  const [selectedName, setSelectedName] = useState<SectionName>('measuring');
  const { Content } = SECTIONS[selectedName];

  return (
    <View style={styles.panes}>
      <ScrollView role="tablist" style={styles.tabs}>
        {SECTION_NAMES.map((name) => (
          <Tab
            key={name}
            name={name}
            isSelected={name === selectedName}
            onSelect={setSelectedName}
          />
        ))}
      </ScrollView>
      <Card style={styles.content}>
        {selectedName === 'tiles' ? (
          <Content />
        ) : (
          <ScrollView key={selectedName}>
            <Content />
          </ScrollView>
        )}
      </Card>
    </View>
  );
}

interface TabProps {
  name: SectionName;
  isSelected: boolean;
  onSelect: (name: SectionName) => void;
}

function Tab({ name, isSelected, onSelect }: TabProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isSelected ? 'accent' : 'text';
  const label = t(`settings.section.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, isSelected ? getSurfaceStyle('tinted', colors) : styles.unselectedTab]}
    >
      <Icon name={SECTIONS[name].icon} color={color} />
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  tabs: { flexGrow: 0, width: '27%' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
  },
  unselectedTab: { paddingLeft: 11 },
  label: { flexShrink: 1, fontSize: 15 },
  content: { flex: 1 },
});
