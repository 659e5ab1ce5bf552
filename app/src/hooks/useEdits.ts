import {useState} from 'react';

/**
 * For a form that changes something: the values that it opened with, and what has
 * been changed since. Sending only that keeps what someone else saved meanwhile.
 */
export function useEdits<Values extends object>(
  saved: Values,
): [opened: Values, changesIn: (values: Values) => Partial<Values>] {
  const [opened] = useState(saved);
  // A try whose reply was lost may have saved a field that is now back as it was.
  const [changed] = useState(() => new Set<string>());
  return [
    opened,
    values => {
      const fields = Object.entries(values);
      for (const [field, value] of fields)
        if (
          JSON.stringify(value) !==
          JSON.stringify(opened[field as keyof Values])
        )
          changed.add(field);
      return Object.fromEntries(
        fields.filter(([field]) => changed.has(field)),
      ) as Partial<Values>;
    },
  ];
}
