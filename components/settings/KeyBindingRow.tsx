import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { assignKey, type KeyCommand } from '../../src/core/controls/keyBindings';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { NUDGE_DISTANCE } from '../../src/services/dashboard/counterControls';
import { KeyListener } from '../remote/KeyListener';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

const TRANSLATED_KEYS = [
  'Enter',
  'Space',
  'ArrowUp',
  'ArrowDown',
  'ArrowLeft',
  'ArrowRight',
] as const;

export function KeyBindingRow({ command }: { command: KeyCommand }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { formatNumber } = useFormatter();
  const keyBindings = useAppStore('settings', (state) => state.keyBindings);
  const [isListening, setIsListening] = useState(false);
  const title = t(`settings.remote.command.${command}`, {
    distance: formatNumber(NUDGE_DISTANCE, 2),
  });

  function describeKey(key: string | null): string {
    if (key === null) return t('settings.remote.unassigned');
    const translatedKey = TRANSLATED_KEYS.find((candidate) => candidate === key);
    if (translatedKey) return t(`settings.remote.key.${translatedKey}`);
    return t('settings.remote.otherKey', { name: key.replace(/^(Key|Digit)/, '') });
  }

  function saveKey(key: string | null): void {
    settings.update({ keyBindings: assignKey(keyBindings, command, key) });
    setIsListening(false);
  }

  const keyName = describeKey(keyBindings[command]);
  return (
    <ListRow title={title}>
      <Button
        label={keyName}
        aria-label={`${title}: ${keyName}`}
        onPress={() => setIsListening(true)}
        style={styles.key}
      />
      {isListening && (
        <>
          <KeyListener onKeyPress={({ key }) => saveKey(key)} />
          <ConfirmDialog
            title={t('settings.remote.pressKey')}
            body={t('settings.remote.pressKeyDescription', { command: title })}
            isDestructive
            confirmLabel={t('settings.remote.clear')}
            onConfirm={() => saveKey(null)}
            onCancel={() => setIsListening(false)}
          />
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ key: { minWidth: 150 } });
