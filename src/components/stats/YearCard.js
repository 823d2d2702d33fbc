import { useTranslation } from 'react-i18next';

import { StatCard } from './StatCard';
import { YearGrid } from './YearGrid';
import { ShadeLegend } from '../charts/ShadeLegend';

export function YearCard({ statistics }) {
  const { t } = useTranslation();
  return (
    <StatCard statId="heatmap">
      <YearGrid statistics={statistics} kind="sessions" name={t('stats.heatmap.title')} />
      <ShadeLegend />
    </StatCard>
  );
}
