import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatBubble, Language, Walking } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlay/OverlayProvider';
import { Sheet } from '../../components/overlay/Sheet';
import { PreferencePicker } from '../../components/pickers/PreferencePicker';
import type { Preferences } from '../../domain/settings';
import { LOCALES } from '../../i18n/locales';
import { useSettingsStore } from '../../state/StoresProvider';
import { useWriteGuard } from '../common/useWriteGuard';

export function PreferencesGroup(): ReactNode {
  const { t } = useTranslation();
  const { showOverlay, closeOverlay } = useOverlay();
  const settings = useSettingsStore((state) => state.settings);
  const updatePreferences = useSettingsStore((state) => state.updatePreferences);
  const guardWrite = useWriteGuard();

  function openPicker(name: keyof Preferences): void {
    showOverlay(
      <Sheet title={t(`settings.${name}`)}>
        <PreferencePicker
          name={name}
          preferences={settings}
          onChange={(change) => void guardWrite(updatePreferences(change), closeOverlay)}
        />
      </Sheet>,
    );
  }

  const { stepSize, voice, language } = settings;
  const languageName = language === 'device' ? t('languages.device') : LOCALES[language].nativeName;
  const rows = [
    { name: 'stepSize', icon: Walking, tone: 'violet', value: t(`stepSizes.${stepSize}.name`) },
    { name: 'voice', icon: ChatBubble, tone: 'pink', value: t(`voices.${voice}.name`) },
    { name: 'language', icon: Language, tone: 'blue', value: languageName },
  ] as const;

  return (
    <ListGroup>
      {rows.map(({ name, ...row }) => (
        <ListRow
          key={name}
          {...row}
          label={t(`settings.${name}`)}
          accessory="chevron"
          onPress={() => openPicker(name)}
        />
      ))}
    </ListGroup>
  );
}
