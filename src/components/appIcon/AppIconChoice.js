import { useTranslation } from 'react-i18next';

import { AppIconImage } from './AppIconImage';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { isItemLocked } from '../../domain/entitlement';
import { useHaptics } from '../../hooks/useHaptics';
import { selectIconId, selectIsPro } from '../../store/selectors';
import { ChoiceRow } from '../common/ChoiceRow';
import { LockedRow } from '../pro/LockedRow';

/** The row that selects `iconId`, or opens the Paywall while that icon is locked. */
export function AppIconChoice({ iconId }) {
  const { t } = useTranslation();
  const { updatePreferences } = useActions();
  const playPulse = useHaptics();
  const isPro = useAppStore(selectIsPro);
  const selectedIconId = useAppStore(selectIconId);
  const name = t(`appIcon.names.${iconId}`);
  const image = <AppIconImage iconId={iconId} size={52} />;

  function chooseIcon() {
    playPulse();
    updatePreferences({ iconId });
  }

  if (isItemLocked('icon', iconId, isPro)) {
    return <LockedRow featureId="icons" leading={image} title={name} />;
  }
  return (
    <ChoiceRow
      leading={image}
      title={name}
      isSelected={iconId === selectedIconId}
      onPress={chooseIcon}
    />
  );
}
