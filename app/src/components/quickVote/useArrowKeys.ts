export type ArrowKeyHandlers = Partial<Record<string, () => void>>;

/** React Native reports no key presses outside a text field. */
export const useArrowKeys: (handlers: ArrowKeyHandlers) => void = () => undefined;
