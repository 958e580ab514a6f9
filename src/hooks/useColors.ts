import { THEME_COLORS, type Colors } from '../theme';
import { useAppStore } from './useAppStore';

export function useColors(): Colors {
  return useAppStore('settings', ({ theme }) => THEME_COLORS[theme]);
}
