import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { getPhoneUrl } from '@/domain/links';
import { i18n } from '@/i18n';
import { showToast } from '@/services/toast';

function showLinkFailure(): void {
  showToast('error', i18n.t('common.linkFailed'));
}

export function openDialer(phone: string): void {
  openURL(getPhoneUrl(phone)).catch(showLinkFailure);
}

export function openMailApp(mailUrl: string): void {
  openURL(mailUrl).catch(showLinkFailure);
}

export function openBrowser(url: string): void {
  openBrowserAsync(url).catch(showLinkFailure);
}

export function openSystemSettings(): void {
  getAdapters().system.openSettings().catch(showLinkFailure);
}

export function shareText(message: string): void {
  Share.share({ message }).catch(showLinkFailure);
}

export function copyText(text: string, confirmation: string): void {
  setStringAsync(text).then(() => showToast('success', confirmation), showLinkFailure);
}
