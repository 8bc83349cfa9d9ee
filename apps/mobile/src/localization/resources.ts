import badgeAr from './translations/badge/ar.json';
import badgeEn from './translations/badge/en.json';
import badgeFr from './translations/badge/fr.json';
import badgeZgh from './translations/badge/zgh.json';
import deskAr from './translations/desk/ar.json';
import deskEn from './translations/desk/en.json';
import deskFr from './translations/desk/fr.json';
import deskZgh from './translations/desk/zgh.json';
import shellAr from './translations/shell/ar.json';
import shellEn from './translations/shell/en.json';
import shellFr from './translations/shell/fr.json';
import shellZgh from './translations/shell/zgh.json';
import tabsAr from './translations/tabs/ar.json';
import tabsEn from './translations/tabs/en.json';
import tabsFr from './translations/tabs/fr.json';
import tabsZgh from './translations/tabs/zgh.json';
import verifyAr from './translations/verify/ar.json';
import verifyEn from './translations/verify/en.json';
import verifyFr from './translations/verify/fr.json';
import verifyZgh from './translations/verify/zgh.json';

export const resources = {
  ar: {translation: {...shellAr, ...badgeAr, ...verifyAr, ...deskAr, ...tabsAr}},
  fr: {translation: {...shellFr, ...badgeFr, ...verifyFr, ...deskFr, ...tabsFr}},
  en: {translation: {...shellEn, ...badgeEn, ...verifyEn, ...deskEn, ...tabsEn}},
  zgh: {translation: {...shellZgh, ...badgeZgh, ...verifyZgh, ...deskZgh, ...tabsZgh}},
};
