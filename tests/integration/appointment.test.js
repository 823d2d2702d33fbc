import { screen } from '@testing-library/react-native';

import { buildReminders, buildVisitRecord, listPendingTriggers } from '../utils/care';
import { openTab, pressButton, setPickerValue, toggleSwitch } from '../utils/interactions';
import { buildReminderScenario } from '../utils/reminders';
import { renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';

// The checkup was due on 2027-01-10, 12 days before the test clock's date.
const OVERDUE_VISIT = buildVisitRecord('2026-07-10');

async function openCare(appointmentDate, overrides) {
  const services = await renderApp(
    buildReminderScenario(['dentist'], {
      careRecords: [OVERDUE_VISIT],
      dentistAppointment: { date: appointmentDate },
      ...overrides,
    }),
  );
  await openTab('Care');
  return services;
}

async function saveDate(isoDate) {
  await setPickerValue('date', `${isoDate}T12:00`);
  await pressButton('Save');
}

function readAppointmentDate(services) {
  return readStoredCollection(services, 'dentistAppointment').date;
}

describe('booking an appointment', () => {
  async function openBookingForm(overrides) {
    const services = await openCare(null, overrides);
    await pressButton('I’ve booked');
    return services;
  }

  test('for tomorrow replaces "12 days late" with "Booked" and "1 day to go"', async () => {
    await openBookingForm();

    await saveDate('2027-01-23');

    expect(screen.getByText('Booked')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 day to go')).toBeOnTheScreen();
    expect(screen.queryByLabelText('12 days late')).toBeNull();
  });

  test('for 2027-02-03 leaves one trigger, on 2027-02-02 at 10:00', async () => {
    const services = await openBookingForm();

    await saveDate('2027-02-03');

    expect(listPendingTriggers(services)).toEqual(['2027-02-02T10:00']);
  });

  test('schedules the reminder when the form’s switch enables dentist reminders', async () => {
    const services = await openBookingForm({ reminders: buildReminders([]) });
    await toggleSwitch('Dentist reminders');

    await saveDate('2027-02-03');

    expect(listPendingTriggers(services)).toEqual(['2027-02-02T10:00']);
  });

  test('without a visit record shows the appointment date', async () => {
    await openBookingForm({ careRecords: [] });

    await saveDate('2027-02-03');

    expect(screen.getByRole('button', { name: 'Appointment, Feb 3, 2027' })).toBeOnTheScreen();
  });

  test.each([
    ['2026-07-10', '2027-01-22'],
    ['2027-01-22', '2027-01-23'],
  ])('after a visit on %s has the minimumDate %s', async (visitDate, expectedDate) => {
    await openBookingForm({ careRecords: [buildVisitRecord(visitDate)] });

    const minimumDate = new Date(`${expectedDate}T12:00`);
    expect(screen.getByTestId('date-picker')).toHaveProp('minimumDate', minimumDate);
  });

  test('followed by Undo stores no appointment', async () => {
    const services = await openBookingForm();
    await saveDate('2027-02-03');

    await pressButton('Undo');

    expect(readAppointmentDate(services)).toBeNull();
  });

  test('shows the discard alert on Close after the date has changed', async () => {
    await openBookingForm();
    await setPickerValue('date', '2027-02-03T12:00');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an appointment on 2027-02-03', () => {
  async function openAppointment() {
    const services = await openCare('2027-02-03');
    await pressButton('Appointment, Feb 3, 2027');
    return services;
  }

  test('is stored with the new date when it is moved', async () => {
    const services = await openAppointment();

    await saveDate('2027-02-17');

    expect(readAppointmentDate(services)).toBe('2027-02-17');
  });

  test('is replaced by the overdue trigger after Remove appointment', async () => {
    const services = await openAppointment();

    await pressButton('Remove appointment');

    expect(listPendingTriggers(services)).toEqual(['2027-02-09T10:00']);
  });

  test('is stored again by Undo after Remove appointment', async () => {
    const services = await openAppointment();
    await pressButton('Remove appointment');

    await pressButton('Undo');

    expect(readAppointmentDate(services)).toBe('2027-02-03');
  });
});

describe('a past appointment on 2027-01-20', () => {
  test.each(['Care', 'Home'])('is asked about on the %s tab', async (tabName) => {
    await renderApp({ dentistAppointment: { date: '2027-01-20' } });

    await openTab(tabName);

    expect(screen.getByText('Did you go to your appointment?')).toBeOnTheScreen();
  });

  test('becomes the last visit after "Yes, log the visit"', async () => {
    await openCare('2027-01-20');

    await pressButton('Yes, log the visit');

    expect(screen.getByLabelText('Last visit, Jan 20, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next checkup, Jul 20, 2027')).toBeOnTheScreen();
  });

  test('is asked about again after "Yes, log the visit" and Undo', async () => {
    await openCare('2027-01-20');
    await pressButton('Yes, log the visit');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Yes, log the visit' })).toBeOnTheScreen();
  });

  test('does not cancel the checkup triggers when its logged visit is corrected to 2027-01-19', async () => {
    const services = await openCare('2027-01-20');
    await pressButton('Yes, log the visit');
    await pressButton('Last visit, Jan 20, 2027');
    await pressButton('Date, Jan 20, 2027');

    await saveDate('2027-01-19');

    expect(listPendingTriggers(services)).toEqual(['2027-07-19T10:00', '2027-07-26T10:00']);
  });

  test('is replaced by "12 days late" after "I didn’t go"', async () => {
    await openCare('2027-01-20');

    await pressButton('I didn’t go');

    expect(screen.getByLabelText('12 days late')).toBeOnTheScreen();
  });
});
