import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/layout';
import { FrontTeeth } from '../artwork/FrontTeeth';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';

const PLAN_FIELDS = ['sensitiveGums', 'braces'];

/** Edits `plan.sensitiveGums` and `plan.braces`. `onChange` receives the changed field. */
export function MouthQuestions({ plan, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('plan.yes') },
    { value: false, label: t('plan.no') },
  ];

  return PLAN_FIELDS.map((field) => (
    <Card key={field} style={styles.card}>
      <ListRow
        leading={<FrontTeeth detail={field} size={64} />}
        title={t(`plan.${field}.question`)}
        subtitle={t(`plan.${field}.hint`)}
      />
      <SegmentedControl
        label={t(`plan.${field}.question`)}
        options={options}
        value={plan[field]}
        onChange={(answer) => onChange({ [field]: answer })}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 6 },
});
