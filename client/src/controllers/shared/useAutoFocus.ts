import { type Ref, useEffect, useImperativeHandle, useState } from 'react';
import type { TextInput } from 'react-native';

/**
 * Focuses a box one render after it mounts. By then a sheet that opened with it has noted where to
 * return the focus, and the sheet beneath has let go of it. Returns the ref to give the box.
 */
export function useAutoFocus(
  wanted: boolean | undefined,
  ref: Ref<TextInput> | undefined,
): Ref<TextInput> | undefined {
  const [box, setBox] = useState<TextInput | null>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(wanted ? ref : undefined, () => box, [
    box,
  ]);
  useEffect(() => box?.focus(), [box]);
  return wanted ? setBox : ref;
}
