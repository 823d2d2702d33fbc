import moment from 'moment';

import { getMomentLocale } from './momentLocales';
import { groupAreasByQuadrant } from '../domain/areas';
import { DAY_MS, DAYS_PER_YEAR, HOUR_MS, MINUTE_MS } from '../domain/days';
import { getCompletionThresholdSec } from '../domain/sessions';
import { getTimeOfDay, LATE_DAY_START_HOUR } from '../domain/timesOfDay';

/** Returns `m:ss`. */
function formatDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

// French and Spanish names of days and months are lowercase.
function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Creates the date, time and number formatters of one language. `t` translates into it. */
export function createFormatters({ t, language, uses24HourClock }) {
  const patterns = t('formats', { returnObjects: true });
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function formatWallClock(wallClockMs, patternName) {
    const pattern = patterns[patternName];
    return moment.utc(wallClockMs).locale(getMomentLocale(language)).format(pattern);
  }

  /** `patternName` is a key of `formats` in the locale files. */
  function formatDay(dayIndex, patternName = 'date') {
    return formatWallClock(dayIndex * DAY_MS, patternName);
  }

  /** Omits the year when it is the year of `todayIndex`. */
  function formatShortDay(dayIndex, todayIndex) {
    const isCurrentYear = moment.utc(dayIndex * DAY_MS).isSame(todayIndex * DAY_MS, 'year');
    return formatDay(dayIndex, isCurrentYear ? 'monthDay' : 'date');
  }

  function formatHour(hour) {
    return formatWallClock(hour * HOUR_MS, uses24HourClock ? 'time24' : 'hour12');
  }

  return {
    formatDay,
    formatShortDay,

    formatDayTitle: (dayIndex, patternName) => capitalizeText(formatDay(dayIndex, patternName)),

    /** Returns a title such as "This morning" or "Thursday evening". */
    formatDayPart({ dayIndex, minuteOfDay }, todayIndex) {
      const dayKey = { 0: 'today', 1: 'yesterday' }[todayIndex - dayIndex] ?? 'weekday';
      const hour = Math.floor(minuteOfDay / 60);
      const partKey = hour < LATE_DAY_START_HOUR ? 'afterMidnight' : getTimeOfDay(hour);
      return capitalizeText(
        t(`dayParts.${dayKey}.${partKey}`, { weekday: formatDay(dayIndex, 'weekday') }),
      );
    },

    /** Returns the names of `areaIds`, with one name for all three faces of a quadrant. */
    formatAreaNames(areaIds) {
      return groupAreasByQuadrant(areaIds).map(({ quadrant, face }) =>
        t(face ? `areas.${quadrant.id}.${face}` : `quadrants.${quadrant.id}`),
      );
    },

    formatDayRange({ firstDayIndex, lastDayIndex }, todayIndex) {
      const last = formatShortDay(lastDayIndex, todayIndex);
      if (firstDayIndex === lastDayIndex) return last;
      const spansYear = lastDayIndex - firstDayIndex >= DAYS_PER_YEAR;
      return t('common.range', {
        first: formatDay(firstDayIndex, spansYear ? 'date' : 'monthDay'),
        last,
      });
    },

    /** Returns "Today", "Yesterday" or "Tomorrow", and otherwise the short date. */
    formatRelativeDay(dayIndex, todayIndex) {
      if (dayIndex === todayIndex) return t('common.today');
      if (dayIndex === todayIndex - 1) return t('common.yesterday');
      if (dayIndex === todayIndex + 1) return t('common.tomorrow');
      return formatShortDay(dayIndex, todayIndex);
    },

    formatTime(minuteOfDay) {
      return formatWallClock(minuteOfDay * MINUTE_MS, uses24HourClock ? 'time24' : 'time12');
    },

    formatHour,

    /** Returns "between 7 and 8 AM". The day period is named once when both hours share it. */
    formatHourSpan(hour) {
      const [start, end] = [hour, hour + 1].map((value) => value * HOUR_MS);
      const sharesDayPeriod =
        formatWallClock(start, 'dayPeriod') === formatWallClock(end, 'dayPeriod');
      return t(
        'common.hourSpan',
        sharesDayPeriod && !uses24HourClock
          ? {
              start: formatWallClock(start, 'spanStartHour12'),
              end: formatWallClock(end, 'spanEndHour12'),
            }
          : { start: formatHour(hour), end: formatHour(hour + 1) },
      );
    },

    formatDuration,

    formatCompletionThreshold: (targetSec) => formatDuration(getCompletionThresholdSec(targetSec)),

    /** Returns the duration in words, because VoiceOver reads `m:ss` as a time of day. */
    formatSpokenDuration(durationSec) {
      const minutes = t('common.minuteCount', { count: Math.floor(durationSec / 60) });
      const seconds = t('common.secondCount', { count: durationSec % 60 });
      if (durationSec < 60) return seconds;
      return durationSec % 60 === 0 ? minutes : t('common.minutesAndSeconds', { minutes, seconds });
    },

    formatNumber: (value) => numberFormat.format(value),

    formatPercent: (percent) => t('common.percent', { percent }),
  };
}
