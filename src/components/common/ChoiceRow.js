import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is one option of a single choice, or of a multiple choice with `role="checkbox"`. */
export function ChoiceRow({ role = 'radio', isSelected, accessory, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      isRepeatable
      hasChevron={false}
      accessory={
        accessory ?? (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
        )
      }
      {...rowProps}
    />
  );
}
