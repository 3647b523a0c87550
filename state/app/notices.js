import { createStore } from 'zustand/vanilla';
import { explain } from '../../rules/errors';

/** Brief messages, shown over whichever screen is open. */
export const createNoticeStore = () =>
  createStore((set) => ({
    latest: null,
    tell: (title, detail) => set({ latest: { title, detail, isProblem: false } }),
    warn: (title, detail) => set({ latest: { title, detail, isProblem: true } }),
    report: (title, error) => set({ latest: { title, detail: explain(error), isProblem: true } }),
  }));
