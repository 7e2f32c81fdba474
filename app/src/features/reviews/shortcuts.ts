/** By key: a letter, or `send` for Ctrl or ⌘ with Enter. */
export type Shortcuts = Record<string, () => unknown>;

/** Phones have no keys; see the web twin. */
export function useShortcuts(_shortcuts: Shortcuts) {}
