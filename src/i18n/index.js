import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
