import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';

export function BackgroundNotice(): ReactElement {
  return <Notice tone="warning" title="" />;
}
