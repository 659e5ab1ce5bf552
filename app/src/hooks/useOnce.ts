import {useState} from 'react';
import {newId} from '../device/newId';

export type Once = <Result>(
  create: (id: string) => Promise<Result>,
) => Promise<Result>;

/** For a form that creates something: every try gets the same id until one succeeds, so Save can be pressed again after a lost reply. */
export function useOnce(): Once {
  const [once] = useState<Once>(() => {
    let id = newId();
    return (async create => {
      const result = await create(id);
      id = newId();
      return result;
    }) satisfies Once;
  });
  return once;
}
