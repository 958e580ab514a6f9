import type { PathProps } from 'react-native-svg';

export const LINE_STYLE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} satisfies PathProps;
