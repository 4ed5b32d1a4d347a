import { getAdapters } from '@/adapters/registry';
import { i18n } from '@/i18n';
import { getDeviceLanguage } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function applyPreferences(): void {
  const { appearance, language } = usePreferencesStore.getState();
  const resolvedLanguage = language === 'system' ? getDeviceLanguage() : language;
  if (resolvedLanguage !== i18n.language) void i18n.changeLanguage(resolvedLanguage);
  getAdapters().system.setColorScheme(appearance === 'system' ? null : appearance);
}
