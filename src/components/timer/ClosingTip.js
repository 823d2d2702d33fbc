import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Names the areas that were skipped or not reached, or else gives a general tip. */
export function ClosingTip({ unfinishedAreaIds }) {
  const { t } = useTranslation();
  const { formatAreaNames } = useFormatters();
  return (
    <ListGroup>
      {unfinishedAreaIds.length > 0 ? (
        <ListRow
          icon="play-skip-forward"
          title={t('sessionComplete.missedAreas')}
          subtitle={formatAreaNames(unfinishedAreaIds).join(' · ')}
        />
      ) : (
        <ListRow
          icon="sparkles"
          title={t('sessionComplete.closingTipTitle')}
          subtitle={t('sessionComplete.closingTip')}
        />
      )}
    </ListGroup>
  );
}
