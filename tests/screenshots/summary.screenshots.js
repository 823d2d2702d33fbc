import { defineScreenshot, t } from './defineScreenshot';
import { language } from './options';
import { parseIsoDate } from '../../src/domain/days';
import { createFormatters } from '../../src/i18n/createFormatters';

async function openDecember({ openScenario, tapTab, pressControl }) {
  await openScenario('free');
  await tapTab('Stats');
  const { formatDay } = createFormatters({ t, language });
  await pressControl('button', formatDay(parseIsoDate('2026-12-01'), 'monthYear'));
}

async function openFromCare({ openScenario, tapTab, tapButton }, ...scenarioArguments) {
  await openScenario(...scenarioArguments);
  await tapTab('Care');
  await tapButton('summary.visitHint');
}

defineScreenshot('summary-month', openDecember);
defineScreenshot('summary-since-visit', (fixtures) => openFromCare(fixtures, 'free'));
defineScreenshot('summary-six-months', (fixtures) =>
  openFromCare(fixtures, 'ten-years', { careRecords: [] }),
);
defineScreenshot('summary-empty', (fixtures) => openFromCare(fixtures, 'first-day'));

defineScreenshot('summary-share', async (fixtures) => {
  await openDecember(fixtures);
  await fixtures.tapButton('common.share');
  await fixtures.page.getByRole('dialog').waitFor();
});
