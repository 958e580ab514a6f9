import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import pt from './locales/pt.json';

export const resources = {
  pt: { translation: pt },
  it: { translation: it },
  es: { translation: es },
  en: { translation: en },
  fr: { translation: fr },
  de: { translation: de },
};
