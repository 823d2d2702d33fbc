import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Separator } from './Separator';
import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** A card of rows with separators, an optional `title` above and an optional `footnote` below. */
export function ListGroup({ title, footnote, children }) {
  return (
    <>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  footnote: { paddingHorizontal: spacing.xs },
});
