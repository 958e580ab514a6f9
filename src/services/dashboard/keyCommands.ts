import { findKeyCommand, type KeyCommand } from '../../core/controls/keyBindings';
import type { KeyPress } from '../../platform/platform';
import type { ServiceContext } from '../context';
import type { CounterControls } from './counterControls';
import type { InstrumentControls } from './instrumentControls';

const REPEATING_COMMANDS: readonly KeyCommand[] = ['increasePartial', 'decreasePartial'];

/** Returns the handler of key presses on the dashboard. */
export function createKeyHandler(
  { stores }: ServiceContext,
  counters: CounterControls,
  instruments: InstrumentControls,
): (press: KeyPress) => void {
  const actions: Record<KeyCommand, () => void> = {
    resetPartial: counters.pressResetPartial,
    increasePartial: () => counters.nudge(1),
    decreasePartial: () => counters.nudge(-1),
    nextNote: () => counters.stepNote(1),
    previousNote: () => counters.stepNote(-1),
    addWaypoint: instruments.addWaypoint,
    toggleStopwatch: instruments.toggleStopwatch,
  };

  return ({ key, isRepeat }) => {
    const command = findKeyCommand(stores.settings.getState().keyBindings, key);
    if (!command || (isRepeat && !REPEATING_COMMANDS.includes(command))) return;
    const isReadOnly = stores.location.getState().permission !== 'granted';
    if (isReadOnly && command !== 'toggleStopwatch') return;
    actions[command]();
  };
}
