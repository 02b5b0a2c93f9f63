import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import nl from './nl';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, nl },
  lng: 'nl',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export default i18n;
