import { create } from 'zustand';

/** Codes that were just issued. They are held in memory alone, and the server cannot show them again. */
export const useFreshCodes = create<{ codes?: string[]; userId?: string }>(() => ({}));
