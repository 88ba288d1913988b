import Svg, {Path, Rect} from 'react-native-svg';
import {lightColors} from '../../theme';

// The path of assets/forkmark-mark.svg.
const MARK_PATH =
  'M19 14.8a2.8 2.8 0 0 1 5.6 0V26a2.3 2.3 0 0 0 4.6 0V14.8a2.8 2.8 0 0 1 5.6 0V26a2.3 2.3 0 0 0 4.6 0V14.8a2.8 2.8 0 0 1 5.6 0v35.6a1.6 1.6 0 0 1-2.5 1.3L32 44.5l-10.5 7.2a1.6 1.6 0 0 1-2.5-1.3z';

/** The app icon, in the same colors under both themes. */
export function ForkmarkMark({size = 40}: {size?: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={lightColors.primary} />
      <Path d={MARK_PATH} fill={lightColors.onPrimary} />
    </Svg>
  );
}
