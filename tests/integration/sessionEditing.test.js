import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { renderHistory, setFormStart, typeFormDuration } from '../utils/history';
import { pressButton } from '../utils/interactions';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const session = buildSession('2027-01-20T08:15', {
  source: 'manual',
  durationSec: 125,
  areasDone: 0,
  unfinishedAreaIds: null,
  flossed: true,
});

async function renderEditForm(scenario) {
  const services = await renderHistory({ sessions: [session], ...scenario });
  await pressButton(/^8:15 AM/);
  await pressButton('Added by hand, Edit');
  return services;
}

test('the form opens with the date, time, duration and floss flag of the manual session', async () => {
  await renderEditForm();

  expect(screen.getByLabelText('Date, Jan 20, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time, 8:15 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('05');
  expect(screen.getByRole('switch', { name: 'Flossed' })).toBeChecked();
});

test('saving a new start updates startedAt and utcOffsetMin under the same id', async () => {
  const services = await renderEditForm();
  await setFormStart('2026-07-01T21:00');

  await pressButton('Save');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { id: session.id, startedAt: '2026-07-01T19:00:00.000Z', utcOffsetMin: 120, durationSec: 125 },
  ]);
});

test('saving a new date closes the detail too, and selects that date in History', async () => {
  await renderEditForm();
  await setFormStart('2027-01-12T21:00');

  await pressButton('Save');

  expect(screen.getByLabelText(/January 12, 2027, 1 session/)).toBeSelected();
});

test.each([
  ['1:35', { durationSec: 95, completed: false }],
  ['1:36', { durationSec: 96, completed: true }],
])(
  "saving %s stores %j by the session's targetSec 120 when the plan's is 180",
  async (durationText, expectedFields) => {
    const services = await renderEditForm({ plan: { targetSec: 180 } });
    typeFormDuration(durationText);

    await pressButton('Save');

    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { ...expectedFields, targetSec: 120 },
    ]);
  },
);

test('saving only a new duration in another time zone keeps startedAt and utcOffsetMin', async () => {
  setClock('2027-01-22T12:00', 'America/Los_Angeles');
  const services = await renderEditForm();
  typeFormDuration('3:00');

  await pressButton('Save');

  expect(readStoredCollection(services, 'sessions')).toMatchObject([
    { startedAt: session.startedAt, utcOffsetMin: 60, durationSec: 180 },
  ]);
});
