import type { ReactElement } from 'react';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import type { ColorName } from '../../src/theme';
import { FitText } from '../ui/FitText';

interface TileLabelProps {
  label: string;
  unit?: string;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function TileLabel({ label, unit, color = 'muted', align }: TileLabelProps): ReactElement {
  const fontSize = 12.5 * useDashboardMetrics().scale;
  return (
    <FitText
      font="text"
      text={label.toUpperCase()}
      suffix={unit}
      color={color}
      align={align}
      maxFontSize={fontSize}
      suffixFontSize={fontSize}
    />
  );
}
