import { buildStatistics } from './sessions';
import { DEFAULT_PLAN } from '../../src/domain/plan';
import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';
import { buildWidgetSnapshot } from '../../src/presenters/widgetSnapshot';

const t = createI18n().getFixedT('en');
const formatters = createFormatters({ t, language: 'en', uses24HourClock: false });

/** Builds the English widget snapshot of `sessions` at the test clock's time. */
export function buildSnapshot(
  sessions,
  { brushingTimes = DEFAULT_PLAN.brushingTimes, dayStartHour = 0 } = {},
) {
  const statistics = buildStatistics(sessions, { dayStartHour });
  return buildWidgetSnapshot({ statistics, brushingTimes, t, formatters }, new Date());
}

/** The link that the widgets open. */
export const TIMER_URL = 'glint://timer';
