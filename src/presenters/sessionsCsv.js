import Papa from 'papaparse';

import {
  formatIsoDate,
  formatIsoTime,
  getSessionCalendarDayIndex,
  getSessionDayIndex,
  getSessionHour,
  getSessionMinuteOfDay,
} from '../domain/days';
import { sortSessionsByStart } from '../domain/sessions';
import { getDaySummary } from '../domain/statistics';
import { getTimeOfDay } from '../domain/timesOfDay';

const COLUMN_NAMES = [
  'date',
  'time',
  'timeOfDay',
  'durationSec',
  'targetSec',
  'completed',
  'flossed',
  'areasDone',
  'source',
  'countedDate',
];

// Where the decimal separator is a comma, Excel splits a CSV file at semicolons.
const SEMICOLON_LANGUAGES = ['de', 'es', 'fr'];

function buildSessionRow(session, labels) {
  return {
    date: formatIsoDate(getSessionCalendarDayIndex(session)),
    time: formatIsoTime(getSessionMinuteOfDay(session)),
    timeOfDay: labels.timesOfDay[getTimeOfDay(getSessionHour(session))],
    durationSec: session.durationSec,
    targetSec: session.targetSec,
    completed: session.completed ? labels.yes : labels.no,
    flossed: session.flossed ? labels.yes : labels.no,
    // `areasDone` is 0, meaning unknown, unless `source` is 'app'.
    areasDone: session.source === 'app' ? session.areasDone : null,
    source: labels.sources[session.source],
    countedDate: formatIsoDate(getSessionDayIndex(session)),
  };
}

function buildDayRows(statistics, dayIndex, labels) {
  const { sessions, isFlossDay } = getDaySummary(statistics, dayIndex);
  const sessionRows = sortSessionsByStart(sessions).map((session) =>
    buildSessionRow(session, labels),
  );
  if (!isFlossDay || sessions.some((session) => session.flossed)) return sessionRows;

  const date = formatIsoDate(dayIndex);
  return [
    ...sessionRows,
    { date, flossed: labels.yes, source: labels.flossOnly, countedDate: date },
  ];
}

/**
 * Returns the text of a CSV file, oldest day first: a row per session, and one per floss day that no
 * session shows. `labels` is `{ columns, timesOfDay, sources, flossOnly, yes, no }` in `language`.
 */
export function buildSessionsCsv(statistics, { labels, language }) {
  const rows = statistics.dayIndexes.flatMap((dayIndex) =>
    buildDayRows(statistics, dayIndex, labels),
  );
  const table = {
    fields: COLUMN_NAMES.map((columnName) => labels.columns[columnName]),
    data: rows.map((row) => COLUMN_NAMES.map((columnName) => row[columnName])),
  };
  const delimiter = SEMICOLON_LANGUAGES.includes(language) ? ';' : ',';
  // Without a byte order mark, Excel decodes the file in the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: true });
}
