import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { type ColorRole, size } from '../../theme';

const DRAWINGS = {
  alert: CircleAlert,
  back: ChevronLeft,
  bolt: Zap,
  bookmark: Bookmark,
  chart: ChartLine,
  cross: X,
  down: ChevronDown,
  enlarge: Maximize,
  forward: ChevronRight,
  history: History,
  minus: Minus,
  noImage: ImageOff,
  pause: Pause,
  play: Play,
  plus: Plus,
  settings: Settings,
  tick: Check,
  timer: Timer,
  trash: Trash,
  trophy: Trophy,
  wrench: Wrench,
};

export type IconName = keyof typeof DRAWINGS;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  small?: boolean;
  filled?: boolean;
}

/** A drawing beside words, so screen readers pass over it. */
export const Icon = memo(function IconDrawing({
  name,
  color = 'primary',
  small,
  filled,
}: IconProps): ReactElement {
  const paint = usePalette()[color];
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Drawing
        size={small ? size.smallIcon : size.icon}
        strokeWidth={small ? 2.75 : 2}
        color={paint}
        fill={filled ? paint : 'none'}
      />
    </View>
  );
});
