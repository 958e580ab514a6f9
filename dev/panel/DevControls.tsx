import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import type { FakeLocationSettings, FakeLocationSource } from '../fakes/fakeLocationSource';
import { addSampleStage } from '../samples/sampleStage';
import { addSampleTrips } from '../samples/sampleTrips';
import type { Simulator } from '../simulation/simulator';

const SPEED_OPTIONS = [5, 31, 55, 90, 130].map((value) => ({ value, label: String(value) }));

const SIGNAL_OPTIONS = [
  { value: 'good', label: 'Good' },
  { value: 'weak', label: 'Weak' },
  { value: 'none', label: 'Dropped' },
  { value: 'device', label: 'Real GPS' },
] as const;

const FULL_ACCESS: FakeLocationSettings = {
  permission: 'granted',
  permissionAnswer: 'granted',
  backgroundPermission: 'granted',
  backgroundPermissionAnswer: 'granted',
  isLocationEnabled: true,
};

const ACCESS_OPTIONS: { label: string; value: Partial<FakeLocationSettings> }[] = [
  { label: 'Allowed', value: {} },
  { label: 'Denied', value: { permission: 'denied', permissionAnswer: 'denied' } },
  { label: 'Blocked', value: { permission: 'blocked', permissionAnswer: 'blocked' } },
  { label: 'Approximate', value: { permission: 'approximate', permissionAnswer: 'approximate' } },
  { label: 'Switched off', value: { isLocationEnabled: false } },
  { label: 'No background', value: { backgroundPermission: 'undetermined' } },
];

export interface DevControlsProps {
  simulator: Simulator;
  location: FakeLocationSource;
}

export function DevControls({ simulator, location }: DevControlsProps): ReactElement {
  const services = useServices();
  const { speedKmh, signal } = useStore(simulator.store);
  const [access, setAccess] = useState<Partial<FakeLocationSettings>>();
  const [sampleStatus, setSampleStatus] = useState('');

  function addSamples(name: string, add: typeof addSampleTrips): void {
    setSampleStatus(`Adding ${name}`);
    add(services).then(() => setSampleStatus(`Added ${name}`), services.reportError);
  }

  return (
    <>
      <Section title="Car">
        <Button label="Tour" onPress={() => simulator.store.setState({ motion: 'touring' })} />
        <Button label="Drive 1.000 km" onPress={() => simulator.driveExactly(1000)} />
        <Button label="Stop" onPress={() => simulator.store.setState({ motion: 'parked' })} />
      </Section>
      <Section title="Speed in km/h">
        <ChipGroup
          options={SPEED_OPTIONS}
          selectedValue={speedKmh}
          onSelect={(value) => simulator.store.setState({ speedKmh: value })}
        />
      </Section>
      <Section title="Signal">
        <ChipGroup
          options={SIGNAL_OPTIONS}
          selectedValue={signal}
          onSelect={(value) => {
            if (value === 'device') simulator.switchToDevice().catch(services.reportError);
            else simulator.store.setState({ signal: value });
          }}
        />
      </Section>
      <Section title="Location access">
        <ChipGroup
          options={ACCESS_OPTIONS}
          selectedValue={access}
          onSelect={(value) => {
            setAccess(value);
            Object.assign(location.settings, FULL_ACCESS, value);
            services.location.refreshAccess().catch(services.reportError);
          }}
        />
      </Section>
      <Section title="Sample data">
        <Button label="Add trips" onPress={() => addSamples('trips', addSampleTrips)} />
        <Button label="Add a stage" onPress={() => addSamples('a stage', addSampleStage)} />
        <AppText variant="caption">{sampleStatus}</AppText>
      </Section>
    </>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tile },
});
