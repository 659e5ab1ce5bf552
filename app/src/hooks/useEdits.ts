import {useState} from 'react';

/**
 * For a form that changes something: the values that it opened with, and what has
 * been changed since. Sending only that keeps what someone else saved meanwhile.
 */
export function useEdits<Values extends object>(
  saved: Values,
): [opened: Values, changesIn: (values: Values) => Partial<Values>] {
  const [opened] = useState(saved);
  return [
    opened,
    values =>
      Object.fromEntries(
        Object.entries(values).filter(
          ([field, value]) =>
            JSON.stringify(value) !==
            JSON.stringify(opened[field as keyof Values]),
        ),
      ) as Partial<Values>,
  ];
}
