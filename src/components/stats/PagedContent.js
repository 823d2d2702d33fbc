import { usePeriodLabels } from './usePeriodLabels';
import { PageSwipe } from '../common/PageSwipe';
import { PageSwitcher } from '../common/PageSwitcher';
import { Text } from '../common/Text';

/** `children` that a swipe pages, above the name and arrows of the page. `view` is from usePeriodView. */
export function PagedContent({ name, view: { page, paging }, children }) {
  const { formatPageName } = usePeriodLabels(page);
  // A screen can have several pagers, so each label also names its content.
  const addName = (direction) => ({ ...direction, label: `${direction.label}, ${name}` });
  return (
    <>
      <PageSwipe testID={`${name}-swipe`} {...paging}>
        {children}
      </PageSwipe>
      <PageSwitcher previous={addName(paging.previous)} next={addName(paging.next)}>
        <Text variant="secondary" color="secondaryText" isBold isCentered>
          {formatPageName()}
        </Text>
      </PageSwitcher>
    </>
  );
}
