import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '../../components/artwork/Mascot';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { spacing } from '../../styles/layout';

const TOPIC_ICONS = {
  storage: 'phone-portrait-outline',
  health: 'heart',
  billing: 'card',
  crashReports: 'bug',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="sheet" title={t('privacy.title')}>
      <View style={styles.summary}>
        <Mascot size={88} />
        <Text variant="heading" isCentered>
          {t('privacy.headline')}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('privacy.summary')}
        </Text>
      </View>
      <ListGroup footnote={t('privacy.footnote')}>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`privacy.${topic}.title`)}
            subtitle={t(`privacy.${topic}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
});
