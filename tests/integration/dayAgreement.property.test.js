// tests/unit/domain/statistics.property.test.js checks many more histories, without rendering.
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import moment from 'moment';

import { createProState } from '../../dev/createProState';
import { setClock } from '../utils/clock';
import { openTab } from '../utils/interactions';
import {
  computeReferenceDays,
  createHistoryArbitrary,
  listRecentDates,
} from '../utils/randomHistory';
import { renderApp } from '../utils/renderApp';

const HISTORIES = fc.sample(createHistoryArbitrary({ minSessionCount: 12, maxSessionCount: 24 }), {
  seed: 3,
  numRuns: 3,
});

/** Returns the elements of `dates` for which a label matches the pattern `buildPattern(moment)`. */
function filterLabelledDates(dates, buildPattern) {
  return dates.filter(
    (date) => screen.queryAllByLabelText(new RegExp(buildPattern(moment.utc(date)))).length > 0,
  );
}

function intersectDates(dates, otherDates) {
  return dates.filter((date) => otherDates.includes(date));
}

describe.each(HISTORIES)('for generated history %#, the reference model matches', (history) => {
  const { sessions, flossDates, now, firstWeekday, dayStartHour } = history;
  const { today, active, floss } = computeReferenceDays(history);
  const recentDates = listRecentDates(today, 7);

  function renderGeneratedHistory() {
    setClock(now);
    return renderApp({
      ...createProState(new Date()),
      sessions,
      flossDates,
      preferences: { dayStartHour },
      fakeDevice: { firstWeekday },
    });
  }

  test("the filled cells of Home's grid", async () => {
    await renderGeneratedHistory();

    const listDoneDates = (rowPattern) =>
      filterLabelledDates(recentDates, (day) => `^${day.format('dddd')}, (${rowPattern}), done`);
    expect(listDoneDates('Morning|Evening|Extra')).toEqual(
      intersectDates(recentDates, active.dates),
    );
    expect(listDoneDates('Floss')).toEqual(intersectDates(recentDates, floss.dates));
  });

  test("the marked days of History's calendar", async () => {
    const monthEnd = moment.utc(today).endOf('month');
    const monthDates = listRecentDates(monthEnd.format('YYYY-MM-DD'), monthEnd.date());
    await renderGeneratedHistory();

    await openTab('History');

    const listMarkedDates = (markPattern) =>
      filterLabelledDates(monthDates, (day) => `${day.format('MMMM D, YYYY')}, ${markPattern}`);
    expect(listMarkedDates('[1-9] session')).toEqual(intersectDates(monthDates, active.dates));
    expect(listMarkedDates('.+, Flossed')).toEqual(intersectDates(monthDates, floss.dates));
  });

  test('the day totals in Stats', async () => {
    await renderGeneratedHistory();

    await openTab('Stats');

    const lastDate = moment.utc(today).endOf('month').format('YYYY-MM-DD');
    const activeDayCount = active.dates.filter((date) => date <= lastDate).length;
    expect(screen.getByText(`Brushed on ${activeDayCount} days in 12 months`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`${floss.dates.length} floss days in all`)).toBeOnTheScreen();
  });

  test('the progress of the 30-day badges in Achievements', async () => {
    await renderGeneratedHistory();

    await openTab('Achievements');

    const activeLabel = `Regular, Locked, ${30 - active.dates.length} days to go`;
    const flossLabel = `Floss Boss, Locked, ${30 - floss.dates.length} floss days to go`;
    expect(screen.getByLabelText(activeLabel)).toBeOnTheScreen();
    expect(screen.getByLabelText(flossLabel)).toBeOnTheScreen();
  });

  test('the snapshot that the widgets receive', async () => {
    const services = await renderGeneratedHistory();

    const { last7, todayFlossed } = services.widgets.state.snapshot;
    expect(recentDates.filter((_, index) => last7[index] > 0)).toEqual(
      intersectDates(recentDates, active.dates),
    );
    expect(todayFlossed).toBe(floss.dates.includes(today));
  });
});
