import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import acknowledgments from './en/acknowledgments.json';
import auth from './en/auth.json';
import autoFill from './en/autoFill.json';
import availability from './en/availability.json';
import billing from './en/billing.json';
import common from './en/common.json';
import errors from './en/errors.json';
import findCover from './en/findCover.json';
import myShifts from './en/myShifts.json';
import notifications from './en/notifications.json';
import requests from './en/requests.json';
import review from './en/review.json';
import roster from './en/roster.json';
import setup from './en/setup.json';
import share from './en/share.json';
import staff from './en/staff.json';
import team from './en/team.json';
import teams from './en/teams.json';

const en = {
  account,
  acknowledgments,
  auth,
  autoFill,
  availability,
  billing,
  common,
  errors,
  findCover,
  myShifts,
  notifications,
  requests,
  review,
  roster,
  setup,
  share,
  staff,
  team,
  teams,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
