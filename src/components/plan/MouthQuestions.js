import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BRUSH_TYPES } from '../../domain/plan';
import { spacing } from '../../styles/layout';
import { ListGroup } from '../common/ListGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

function Question({ field, options, plan, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.question}>
      <View accessible>
        <Text isBold>{t(`plan.${field}.question`)}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`plan.${field}.hint`)}
        </Text>
      </View>
      <SegmentedControl
        label={t(`plan.${field}.question`)}
        options={options}
        value={plan[field]}
        onChange={(answer) => onChange({ [field]: answer })}
      />
    </View>
  );
}

/** Edits `brushType`, `sensitiveGums` and `braces` of `plan`. `onChange` receives the changed field. */
export function MouthQuestions(props) {
  const { t } = useTranslation();
  const brushOptions = BRUSH_TYPES.map((value) => ({ value, label: t(`plan.brushType.${value}`) }));
  const booleanOptions = [
    { value: true, label: t('plan.yes') },
    { value: false, label: t('plan.no') },
  ];
  return (
    <ListGroup>
      <Question field="brushType" options={brushOptions} {...props} />
      <Question field="sensitiveGums" options={booleanOptions} {...props} />
      <Question field="braces" options={booleanOptions} {...props} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  question: { gap: 6, paddingTop: 10, paddingBottom: spacing.md },
});
