import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function StageEditorScreen(): ReactElement {
  return <Screen title="StageEditor">{null}</Screen>;
}
