import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, type FontSource } from 'expo-font';
import bold from '@/assets/fonts/NotoSansJP-Bold.ttf';
import regular from '@/assets/fonts/NotoSansJP-Regular.ttf';
import { Platform } from 'react-native';

// A browser shows text in its own font while these download.
const source = (asset: number): FontSource =>
  Platform.OS === 'web' ? { uri: asset, display: FontDisplay.SWAP } : asset;

export const bundledFonts: Record<string, FontSource> = {
  'NotoSansJP-Regular': source(regular),
  'NotoSansJP-Bold': source(bold),
  ...(Ionicons.font as Record<string, FontSource>),
};
