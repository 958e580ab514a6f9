import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function PermissionScreen(): ReactElement {
  return <Screen title="Permission">{null}</Screen>;
}
