import {useEffect, useId} from 'react';
import {create} from 'zustand';

/** Makes a hook that is true in only the last mounted component to call it. */
export function frontmost(): () => boolean {
  const useMounted = create<{ids: string[]}>(() => ({ids: []}));

  return function useIsFrontmost() {
    const id = useId();
    useEffect(() => {
      useMounted.setState(({ids}) => ({ids: [...ids, id]}));
      return () =>
        useMounted.setState(({ids}) => ({
          ids: ids.filter(other => other !== id),
        }));
    }, [id]);
    return useMounted(({ids}) => ids.at(-1) === id);
  };
}
