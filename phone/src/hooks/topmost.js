import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that is true only in the latest mounted of the components that call it. */
export default function topmost() {
  const useMounted = create(() => ({ ids: [] }));
  return function useIsTopmost() {
    const id = useId();
    useEffect(() => {
      useMounted.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useMounted.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useMounted(({ ids }) => ids.at(-1) === id);
  };
}
