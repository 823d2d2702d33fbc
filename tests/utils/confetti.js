import { screen } from '@testing-library/react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

/** Returns the mounted confetti cannon, or null. Under Jest, it unmounts about 32 ms after mounting. */
export function queryConfetti() {
  return screen.UNSAFE_queryByType(ConfettiCannon);
}
