import { create } from 'zustand';

interface ToastOptions {
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
  tone: NonNullable<ToastOptions['tone']>;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let toastCount = 0;

/** Replaces the visible toast. */
export function showToast(message: string, { tone = 'info', action }: ToastOptions = {}): void {
  toastCount += 1;
  useToastStore.setState({ toast: { id: toastCount, message, tone, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
