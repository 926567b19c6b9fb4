import { useDeferredValue, useEffect, useState } from 'react';

/**
 * Follows `value` once the input that changed it has been painted. Use it instead of `useDeferredValue` for the data of
 * a FlashList, which changes its layout state while rendering and can crash when that render is interrupted.
 */
export function useTrailingValue<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  const [trailingValue, setTrailingValue] = useState(value);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- A state update from an effect renders without interruption.
  useEffect(() => setTrailingValue(deferredValue), [deferredValue]);
  return trailingValue;
}
