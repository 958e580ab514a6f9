import { useServices } from '../../src/hooks/useServices';
import type { KeyPress } from '../../src/platform/platform';

/** Listens to remotes and keyboards while mounted. Mount one at a time. */
export function KeyListener({ onKeyPress }: { onKeyPress: (press: KeyPress) => void }): null {
  const { platform } = useServices();
  platform.useKeyPresses(onKeyPress);
  return null;
}
