import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/hi';
import 'moment/locale/zh-cn';

// moment writes Hindi dates in Devanagari digits, while iOS and Intl use ASCII digits.
moment.updateLocale('hi', { postformat: (text) => text });
// Importing or updating a locale also makes it the global one.
moment.locale('en');

export function getMomentLocale(language) {
  return language === 'zh' ? 'zh-cn' : language;
}
