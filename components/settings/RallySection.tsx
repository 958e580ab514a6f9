import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../src/core/format/duration';
import { RALLY_CLOCK_OFFSET_RANGE_MS } from '../../src/core/settings/settings';
import { synchronizeOffsetMs } from '../../src/core/time/timeOfDay';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useRallyTimeMs } from '../../src/hooks/useRallyTime';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { FitText } from '../ui/FitText';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { Stepper } from './Stepper';

const OFFSET_STEP_MS = 100;

export function RallySection(): ReactElement {
  const { t } = useTranslation();
  const { settings, platform } = useServices();
  const { formatSignedNumber } = useFormatter();
  const { rallyClockOffsetMs, shouldNoteResetPartial } = useAppStore('settings', (state) => state);
  const setOffset = (offsetMs: number): void => settings.update({ rallyClockOffsetMs: offsetMs });
  const offsetText = `${formatSignedNumber(rallyClockOffsetMs / 1000, 1)} s`;

  return (
    <>
      <ListRow
        isFirst
        title={t('settings.clock.title')}
        description={t('settings.clock.description')}
      >
        <RallyClock />
      </ListRow>
      <View style={styles.buttons}>
        <Button
          tone="primary"
          label={t('settings.clock.synchronize')}
          onPress={() => setOffset(synchronizeOffsetMs(rallyClockOffsetMs, platform.getNowMs()))}
          style={styles.button}
        />
        <Button
          label={t('settings.clock.reset')}
          disabled={rallyClockOffsetMs === 0}
          onPress={() => setOffset(0)}
          style={styles.button}
        />
      </View>
      <ListRow
        title={t('settings.clock.offset')}
        description={t('settings.clock.offsetDescription')}
      >
        <Stepper
          label={t('settings.clock.offset')}
          text={offsetText}
          value={rallyClockOffsetMs}
          step={OFFSET_STEP_MS}
          range={RALLY_CLOCK_OFFSET_RANGE_MS}
          onChange={setOffset}
        />
      </ListRow>
      <SwitchRow
        title={t('settings.noteReset.title')}
        description={t('settings.noteReset.description')}
        isOn={shouldNoteResetPartial}
        onChange={(isOn) => settings.update({ shouldNoteResetPartial: isOn })}
      />
    </>
  );
}

function RallyClock(): ReactElement {
  const text = formatClockTime(useRallyTimeMs());
  return (
    <FitText testID="rally-clock" align="right" text={text} maxFontSize={44} style={styles.clock} />
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: 12,
  },
  button: { flex: 1 },
  clock: { width: 172, height: 48 },
});
