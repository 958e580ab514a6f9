import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function StagesScreen(): ReactElement {
  return <Screen title="Stages">{null}</Screen>;
}
