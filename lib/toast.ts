import { observable } from './observable';

export interface ToastRequest {
  text: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; run(): void };
}

export interface Toast extends ToastRequest {
  id: number;
}

const MAX_SHOWN = 3;
const GLANCE_MS = 4000;
export const READ_MS = 8000;

export const toasts = observable<Toast[]>([]);
let lastId = 0;

const isProblem = ({ tone }: ToastRequest) => tone === 'error' || tone === 'warning';

/** News replaces earlier news, so Undo always means the last thing done. Problems stay their full time. */
export function showToast(request: ToastRequest): void {
  const replaced = (earlier: Toast) =>
    earlier.text === request.text ||
    (!isProblem(earlier) && !isProblem(request) && (!earlier.action || request.action !== undefined));
  const lifetime = request.action || isProblem(request) ? READ_MS : GLANCE_MS;
  const toast = { ...request, id: ++lastId };
  toasts.set([...toasts.get().filter((earlier) => !replaced(earlier)), toast].slice(-MAX_SHOWN));
  const timer = setTimeout(() => dismissToast(toast.id), lifetime);
  const stop = toasts.subscribe(() => {
    if (toasts.get().includes(toast)) return;
    clearTimeout(timer);
    stop();
  });
}

export function dismissToast(id: number): void {
  toasts.set(toasts.get().filter((toast) => toast.id !== id));
}
