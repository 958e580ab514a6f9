import ptCommon from './locales/pt/common.json';
import ptDashboard from './locales/pt/dashboard.json';
import ptLocation from './locales/pt/location.json';
import ptSettings from './locales/pt/settings.json';
import ptStages from './locales/pt/stages.json';
import ptTrips from './locales/pt/trips.json';
import itCommon from './locales/it/common.json';
import itDashboard from './locales/it/dashboard.json';
import itLocation from './locales/it/location.json';
import itSettings from './locales/it/settings.json';
import itStages from './locales/it/stages.json';
import itTrips from './locales/it/trips.json';
import esCommon from './locales/es/common.json';
import esDashboard from './locales/es/dashboard.json';
import esLocation from './locales/es/location.json';
import esSettings from './locales/es/settings.json';
import esStages from './locales/es/stages.json';
import esTrips from './locales/es/trips.json';
import enCommon from './locales/en/common.json';
import enDashboard from './locales/en/dashboard.json';
import enLocation from './locales/en/location.json';
import enSettings from './locales/en/settings.json';
import enStages from './locales/en/stages.json';
import enTrips from './locales/en/trips.json';
import frCommon from './locales/fr/common.json';
import frDashboard from './locales/fr/dashboard.json';
import frLocation from './locales/fr/location.json';
import frSettings from './locales/fr/settings.json';
import frStages from './locales/fr/stages.json';
import frTrips from './locales/fr/trips.json';
import deCommon from './locales/de/common.json';
import deDashboard from './locales/de/dashboard.json';
import deLocation from './locales/de/location.json';
import deSettings from './locales/de/settings.json';
import deStages from './locales/de/stages.json';
import deTrips from './locales/de/trips.json';

export const resources = {
  pt: {
    translation: {
      common: ptCommon,
      dashboard: ptDashboard,
      location: ptLocation,
      settings: ptSettings,
      stages: ptStages,
      trips: ptTrips,
    },
  },
  it: {
    translation: {
      common: itCommon,
      dashboard: itDashboard,
      location: itLocation,
      settings: itSettings,
      stages: itStages,
      trips: itTrips,
    },
  },
  es: {
    translation: {
      common: esCommon,
      dashboard: esDashboard,
      location: esLocation,
      settings: esSettings,
      stages: esStages,
      trips: esTrips,
    },
  },
  en: {
    translation: {
      common: enCommon,
      dashboard: enDashboard,
      location: enLocation,
      settings: enSettings,
      stages: enStages,
      trips: enTrips,
    },
  },
  fr: {
    translation: {
      common: frCommon,
      dashboard: frDashboard,
      location: frLocation,
      settings: frSettings,
      stages: frStages,
      trips: frTrips,
    },
  },
  de: {
    translation: {
      common: deCommon,
      dashboard: deDashboard,
      location: deLocation,
      settings: deSettings,
      stages: deStages,
      trips: deTrips,
    },
  },
};
