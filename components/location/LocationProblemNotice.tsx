import type { ReactElement } from 'react';
import type { LocationProblem } from '../../src/store/locationState';
import { Notice } from '../ui/Notice';

export function LocationProblemNotice({ problem }: { problem: LocationProblem }): ReactElement {
  return <Notice tone="danger" title={problem} />;
}
