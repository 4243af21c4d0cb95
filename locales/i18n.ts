import { createInstance, type i18n } from 'i18next';

import account from './en/account.json';
import catches from './en/catches.json';
import common from './en/common.json';
import community from './en/community.json';
import identify from './en/identify.json';
import log from './en/log.json';
import maps from './en/maps.json';
import measure from './en/measure.json';
import onboarding from './en/onboarding.json';
import pro from './en/pro.json';
import profile from './en/profile.json';
import tackle from './en/tackle.json';
import today from './en/today.json';
import transfer from './en/transfer.json';

export const ENGLISH_RESOURCES = {
  account,
  catches,
  common,
  community,
  identify,
  log,
  maps,
  measure,
  onboarding,
  pro,
  profile,
  tackle,
  today,
  transfer,
};

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: ENGLISH_RESOURCES },
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}
