import Heart from 'lucide-react-native/icons/heart';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wind from 'lucide-react-native/icons/wind';

export const SHELF_ICONS = { owned: SprayCan, wishlist: Heart, tried: Wind };
