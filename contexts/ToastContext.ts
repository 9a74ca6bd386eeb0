import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Toaster {
  show(message: string, options?: { onUndo(): void }): void;
  /** Fits a mutation's `onError`. */
  showError(error: unknown): void;
}

export const ToastContext = createContext<Toaster | null>(null);

export const useToast = () => useProvided(ToastContext);
