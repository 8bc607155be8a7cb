import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** On a phone the sections are tabs: they replace one another, and Back leaves the app. */
export const sectionsReplace = true;

export function Pages(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade', animationDuration: 150 }} />
  );
}

/** A phone has no window title. */
export function usePageTitle(_title: string): void {}
