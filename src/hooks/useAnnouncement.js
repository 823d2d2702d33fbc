import { useEffect } from 'react';

import { useServices } from '../context/RuntimeContext';

/** Has VoiceOver read `message` whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  const { device } = useServices();
  useEffect(() => {
    if (message) device.queueAnnouncement(message);
  }, [device, message]);
}
