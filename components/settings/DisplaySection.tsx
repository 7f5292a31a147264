import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/ui/ListSection';
import { SelectItem } from '@/components/ui/SelectItem';
import { ToggleItem } from '@/components/ui/ToggleItem';
import { LANGUAGES } from '@/domain/profile';
import { LARGER_TEXT_SCALE } from '@/lib/settings/settingsStore';
import { useSettings, useUpdateSettings } from '@/lib/settings/useSettings';

const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListSection title={t('settings.displaySection')}>
      <SelectItem
        icon="contrast"
        label={t('settings.appearance')}
        options={APPEARANCE_OPTIONS}
        getOptionLabel={(option) => t(`settings.options.${option}`)}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <SelectItem
        icon="language"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        getOptionLabel={(option) => t(`settings.options.${option}`)}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <ToggleItem
        icon="text"
        title={t('settings.largerText')}
        isOn={settings.textScale > 1}
        onChange={(isOn) => updateSettings({ textScale: isOn ? LARGER_TEXT_SCALE : 1 })}
      />
    </ListSection>
  );
}
