import { buildStatistics } from './sessions';
import { DEFAULT_PLAN } from '../../src/domain/plan';
import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';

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
