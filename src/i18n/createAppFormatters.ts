import { createFormatters, type Formatters } from '@damla/common/formatters';
import { findBestLanguage } from '@damla/common/languages';
import type { i18n as I18n } from 'i18next';
import type { Services } from '../services';

/** The counterpart of `useFormatters` outside React. */
export function createAppFormatters(
  i18n: I18n,
  { localization }: Services,
): Formatters {
  return createFormatters(
    i18n.getFixedT(null, 'common'),
    findBestLanguage([i18n.language]),
    localization.getTimeZone(),
  );
}
