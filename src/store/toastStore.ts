import { create } from 'zustand';

import { getUserMessage } from '@/domain/errors';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown, fallbackMessage: string): void {
  showToast({ message: getUserMessage(error, fallbackMessage), tone: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
