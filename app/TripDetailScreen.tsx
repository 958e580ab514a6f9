import type { ReactElement } from 'react';
import { Screen } from '../components/ui/Screen';

export function TripDetailScreen(): ReactElement {
  return <Screen title="TripDetail">{null}</Screen>;
}
