import { screen } from '@testing-library/react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

/** Returns the mounted confetti cannon, or null. */
export function queryConfetti() {
  return screen.UNSAFE_queryByType(ConfettiCannon);
}
