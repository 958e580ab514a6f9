import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COORDINATE_FORMATS, formatCoordinates } from '../../src/core/geo/coordinates';
import { LANGUAGES, THEME_NAMES, type Language } from '../../src/core/settings/settings';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import { ChipGroup } from '../ui/ChipGroup';
import { ListRow } from '../ui/ListRow';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  pt: 'Português',
  it: 'Italiano',
  es: 'Español',
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

const EXAMPLE_POSITION = { lat: 48.8584, lon: 2.2945 };

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { theme, language, coordinateFormat } = useAppStore('settings', (state) => state);
  return (
    <>
      <ListRow isFirst title={t('settings.theme.title')}>
        <ChipGroup
          options={THEME_NAMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          selectedValue={theme}
          onSelect={(value) => settings.update({ theme: value })}
        />
      </ListRow>
      <ListRow
        title={t('settings.coordinates')}
        description={formatCoordinates(EXAMPLE_POSITION, coordinateFormat) ?? undefined}
      >
        <ChipGroup
          options={COORDINATE_FORMATS.map((value) => ({ value, label: value }))}
          selectedValue={coordinateFormat}
          onSelect={(value) => settings.update({ coordinateFormat: value })}
        />
      </ListRow>
      <ListRow title={t('settings.language.title')}>
        <ChipGroup
          options={[
            { value: null, label: t('settings.language.device') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          selectedValue={language}
          onSelect={(value) => settings.update({ language: value })}
        />
      </ListRow>
    </>
  );
}
