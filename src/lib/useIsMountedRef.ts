import { type RefObject, useEffect, useRef } from 'react';

/** For an asynchronous result that can arrive after the component has unmounted. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
