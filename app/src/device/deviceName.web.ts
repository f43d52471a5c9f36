import Bowser from 'bowser';
import { t } from '../i18n';

export function deviceName(): string {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return browser.name && os.name ? t('accounts.devices.browser', { browser: browser.name, system: os.name }) : '';
}
