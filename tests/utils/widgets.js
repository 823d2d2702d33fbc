import { buildStatistics } from './sessions';
import { DEFAULT_PLAN } from '../../src/domain/plan';
import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';
import { buildWidgetSnapshot } from '../../src/presenters/widgetSnapshot';

const t = createI18n().getFixedT('en');
const formatters = createFormatters({ t, language: 'en', uses24HourClock: false });

/** Builds the English widget snapshot of `sessions`. Further options go to buildStatistics. */
export function buildSnapshot(
  sessions,
  { brushingTimes = DEFAULT_PLAN.brushingTimes, ...statisticsOptions } = {},
) {
  const statistics = buildStatistics(sessions, statisticsOptions);
  return buildWidgetSnapshot({ statistics, brushingTimes, t, formatters }, new Date());
}

/** The URL that a tap on a widget opens. */
export const TIMER_URL = 'glint://timer';
