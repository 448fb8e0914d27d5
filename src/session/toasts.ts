import { create } from "zustand";

export interface Toast {
  text: string;
  action?: { label: string; run: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
