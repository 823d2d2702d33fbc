import { useTranslation } from 'react-i18next';

import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const STEP_ICONS = { hold: 'hand-left', open: 'add-circle', choose: 'search' };

export function WidgetInstructions() {
  const { t } = useTranslation();
  return (
    <ListGroup
      title={t('widgets.instructions.title')}
      footnote={t('widgets.instructions.footnote')}
    >
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <ListRow
          key={step}
          icon={icon}
          title={t(`widgets.instructions.${step}.title`)}
          subtitle={t(`widgets.instructions.${step}.detail`)}
        />
      ))}
    </ListGroup>
  );
}
