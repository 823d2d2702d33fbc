import Papa from 'papaparse';

import {
  formatIsoDate,
  formatIsoTime,
  getSessionCalendarDayIndex,
  getSessionHour,
  getSessionMinuteOfDay,
} from '../domain/days';
import { sortSessionsByStart } from '../domain/sessions';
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
];

// Where the decimal separator is a comma, Excel splits a CSV file at semicolons.
const SEMICOLON_LANGUAGES = ['de', 'es', 'fr'];

function buildRow(session, labels) {
  const cells = {
    date: formatIsoDate(getSessionCalendarDayIndex(session)),
    time: formatIsoTime(getSessionMinuteOfDay(session)),
    timeOfDay: labels.timesOfDay[getTimeOfDay(getSessionHour(session))],
    durationSec: session.durationSec,
    targetSec: session.targetSec,
    completed: session.completed ? labels.yes : labels.no,
    flossed: session.flossed ? labels.yes : labels.no,
    // Only the timer counts areas, so the 0 of another source means unknown.
    areasDone: session.source === 'app' ? session.areasDone : null,
    source: labels.sources[session.source],
  };
  return COLUMN_NAMES.map((columnName) => cells[columnName]);
}

/**
 * Returns the text of a CSV file with one row per session, oldest first.
 * `labels` is `{ columns, timesOfDay, sources, yes, no }`, translated into `language`.
 */
export function buildSessionsCsv(sessions, { labels, language }) {
  const table = {
    fields: COLUMN_NAMES.map((columnName) => labels.columns[columnName]),
    data: sortSessionsByStart(sessions).map((session) => buildRow(session, labels)),
  };
  const delimiter = SEMICOLON_LANGUAGES.includes(language) ? ';' : ',';
  // Without a byte order mark, Excel decodes the file in the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: true });
}
