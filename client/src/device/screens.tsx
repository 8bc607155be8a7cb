import type { ComponentType } from 'react';
import * as screens from '@/screens';

export function signedInScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}
