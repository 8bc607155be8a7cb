import { useEffect, useState } from 'react';

/** A value once it has stopped changing, for searches that follow the typing. */
export function useSettled<Value>(value: Value, afterMs = 180): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
}
