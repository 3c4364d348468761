import { createInstance } from 'i18next';
import { en } from './en/index.js';
import { ja } from './ja/index.js';

/** Each language is a list of files, one for each feature, merged into one tree of keys. */
export function createI18n(language) {
  const i18n = createInstance();
  // React Native draws text as text, so nothing needs escaping.
  i18n.init({
    lng: language,
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const [code, files] of Object.entries({ en, ja })) {
    for (const words of files) i18n.addResourceBundle(code, 'translation', words, true);
  }
  return i18n;
}
