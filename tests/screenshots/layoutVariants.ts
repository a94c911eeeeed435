import { DEVICES } from '../e2e/support/app';
import { GERMAN_LOCALE, US_LOCALE } from '../support/factories';

/** Launch options by the suffix of the screenshot's name. */
export const LAYOUT_VARIANTS = Object.entries({
  german: { locale: GERMAN_LOCALE },
  imperial: { locale: US_LOCALE },
  '320-german': { device: DEVICES.smallPhone, locale: GERMAN_LOCALE },
  landscape: { device: DEVICES.phoneLandscape },
  tablet: { device: DEVICES.tablet },
  'tablet-landscape': { device: DEVICES.tabletLandscape },
  'split-view': { device: DEVICES.splitView },
});
