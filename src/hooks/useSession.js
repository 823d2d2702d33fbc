import { useState } from 'react';

import { useAppStore } from '../context/RuntimeContext';

/** Returns a stored session. After its deletion, a screen that is still closing keeps a copy. */
export function useSession(sessionId) {
  const sessions = useAppStore((state) => state.sessions);
  const session = sessions.findLast(({ id }) => id === sessionId);
  const [initialSession] = useState(session);
  return session ?? initialSession;
}
