import { createStore } from 'zustand';

export const toasts = createStore(() => ({ current: null }));

/** `tone` is 'green' for a success or 'red' for a failure. */
export const showToast = (title, detail = '', tone = 'green') => toasts.setState({ current: { title, detail, tone } });

export const clearToast = () => toasts.setState({ current: null });
