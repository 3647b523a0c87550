import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme/useColors';

export const ICON_FONT = Ionicons.font;

/** Always decoration: the words beside it, or its button's label, say what it means. */
export default function Icon({ name, size = 20, tone = 'accent' }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
