export const KEY_COMMANDS = [
  'resetPartial',
  'increasePartial',
  'decreasePartial',
  'nextNote',
  'previousNote',
  'addWaypoint',
  'toggleStopwatch',
] as const;
export type KeyCommand = (typeof KEY_COMMANDS)[number];

/** The key assigned to each command, as `KeyPress.key`. */
export type KeyBindings = Record<KeyCommand, string | null>;

export const DEFAULT_KEY_BINDINGS: KeyBindings = {
  resetPartial: 'Enter',
  increasePartial: 'ArrowUp',
  decreasePartial: 'ArrowDown',
  nextNote: 'ArrowRight',
  previousNote: 'ArrowLeft',
  addWaypoint: 'KeyW',
  toggleStopwatch: 'KeyS',
};

export function findKeyCommand(bindings: KeyBindings, key: string): KeyCommand | undefined {
  return KEY_COMMANDS.find((command) => bindings[command] === key);
}

/** A key has one command, so any command that had `key` loses it. */
export function assignKey(
  bindings: KeyBindings,
  command: KeyCommand,
  key: string | null,
): KeyBindings {
  const previousCommand = key === null ? undefined : findKeyCommand(bindings, key);
  return { ...bindings, ...(previousCommand && { [previousCommand]: null }), [command]: key };
}
