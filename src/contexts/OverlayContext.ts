import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant: 'primary' | 'secondary' | 'danger' | 'plain';
}

/** An answer that names a record. Options scroll with the message, and choices stay in view. */
export interface DialogOption<Value> {
  value: Value;
  label: string;
  caption: string;
  dotColor: string;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  options?: DialogOption<Value>[];
  choices: DialogChoice<Value>[];
  /** Defaults to "Cancel". Null leaves only the backdrop and the back button to dismiss. */
  cancelLabel?: string | null;
}

export interface OverlayActions {
  /** Resolves to the chosen value, or to null when the dialog is dismissed or replaced. */
  showDialog: <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;
  /** Hides the screen from assistive technology until the returned function is called. */
  registerOverlay: () => () => void;
}

export const OverlayContext = createContext<OverlayActions | null>(null);

export function useOverlays(): OverlayActions {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
