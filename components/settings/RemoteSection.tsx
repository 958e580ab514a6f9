import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_KEY_BINDINGS, KEY_COMMANDS } from '../../src/core/controls/keyBindings';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { KeyBindingRow } from './KeyBindingRow';

export function RemoteSection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { areAlertTonesEnabled, areStageTonesEnabled } = useAppStore('settings', (state) => state);
  return (
    <>
      <SwitchRow
        isFirst
        title={t('settings.sound.alerts')}
        description={t('settings.sound.alertsDescription')}
        isOn={areAlertTonesEnabled}
        onChange={(isOn) => settings.update({ areAlertTonesEnabled: isOn })}
      />
      <SwitchRow
        title={t('settings.sound.stage')}
        description={t('settings.sound.stageDescription')}
        isOn={areStageTonesEnabled}
        onChange={(isOn) => settings.update({ areStageTonesEnabled: isOn })}
      />
      <ListRow title={t('settings.remote.title')} description={t('settings.remote.description')}>
        <Button
          tone="tinted"
          label={t('settings.remote.defaults')}
          onPress={() => settings.update({ keyBindings: DEFAULT_KEY_BINDINGS })}
        />
      </ListRow>
      {KEY_COMMANDS.map((command) => (
        <KeyBindingRow key={command} command={command} />
      ))}
    </>
  );
}
