import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionColumns } from '../components/settings/SectionColumns';
import { SectionTabs } from '../components/settings/SectionTabs';
import { Screen } from '../components/ui/Screen';
import { useSafeWindow } from '../src/hooks/useSafeWindow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLarge } = useSafeWindow();
  return (
    <Screen title={t('common.screen.settings')}>
      {isLarge ? <SectionColumns /> : <SectionTabs />}
    </Screen>
  );
}
