import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/hi';
import 'moment/locale/zh-cn';

function getHindiDayPeriod(hour) {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 17 ? 'दोपहर' : 'शाम';
}

// Aligns moment's Hindi with iOS: ASCII digits, a morning that lasts until noon, and its spellings.
moment.updateLocale('hi', {
  postformat: (text) => text,
  meridiem: getHindiDayPeriod,
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  weekdaysShort: 'रवि सोम मंगल बुध गुरु शुक्र शनि'.split(' '),
});
// Importing or updating a locale also makes it the global one.
moment.locale('en');

export function getMomentLocale(language) {
  return language === 'zh' ? 'zh-cn' : language;
}
