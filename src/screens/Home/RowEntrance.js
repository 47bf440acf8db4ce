import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';

const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

/** Fades a set in when it arrives in a section. */
export default function RowEntrance(viewProps) {
  return <Animated.View entering={ENTERING_ANIMATION} {...viewProps} />;
}
