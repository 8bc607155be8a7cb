import { Slot } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { currentLanguage } from '@/i18n';

/** In a browser every section is a step in the history, and only the current page is mounted. */
export const sectionsReplace = false;

export function Pages(): ReactNode {
  return <Slot />;
}

export function usePageTitle(title: string): void {
  useEffect(() => {
    document.title = `${title} · Aplomb`;
    document.documentElement.lang = currentLanguage();
  }, [title]);
}
