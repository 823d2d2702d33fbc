import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActions, useServices } from '../../context/RuntimeContext';
import { useHaptics } from '../../hooks/useHaptics';

/** Returns the handler of the floss check. Floss is a flag on a session, so it needs one today. */
export function useFlossCheck(today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { setTodayFlossed } = useActions();
  const playPulse = useHaptics();

  async function offerSession() {
    const buttonId = await dialogs.showAlert({
      title: t('home.floss.noSessionTitle'),
      message: t('home.floss.noSessionMessage'),
      buttons: [
        { id: 'timer', label: t('common.startBrushing') },
        { id: 'manual', label: t('common.addPastSession') },
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
      ],
    });
    if (buttonId === 'timer') navigation.navigate('Timer');
    if (buttonId === 'manual') navigation.navigate('AddSession', { flossed: true });
  }

  function toggleFloss() {
    playPulse();
    setTodayFlossed(!today.flossed);
  }

  return today.sessionCount > 0 ? toggleFloss : offerSession;
}
