import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useLanguage } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { MAX_NOTE_LENGTH } from '../../domain/care';
import { spacing } from '../../styles/layout';
import { getTextStyle, TEXT_VARIANTS } from '../../styles/typography';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

export function NoteField({ value, placeholder, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();

  return (
    <>
      <SectionTitle>{t('care.form.note')}</SectionTitle>
      <Card style={styles.card}>
        <TextInput
          aria-label={t('care.form.note')}
          value={value}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          maxLength={MAX_NOTE_LENGTH}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          multiline
          // With scrollEnabled false, the parent ScrollView keeps the caret above the keyboard.
          scrollEnabled={false}
          // The return key dismisses the keyboard, which covers the Save button.
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={onChange}
          style={[
            styles.input,
            getTextStyle({ variant: 'body', language }),
            { color: colors.text },
          ]}
        />
        <Text variant="caption" color="secondaryText" style={styles.counter}>
          {t('common.fraction', { part: value.length, total: MAX_NOTE_LENGTH })}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  input: { minHeight: 88, paddingVertical: spacing.xs },
  counter: { alignSelf: 'flex-end' },
});
