import {type ComponentProps, type ReactElement, useState} from 'react';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {followWrite} from '../../hooks/writeOutcome';

interface Props extends Omit<
  ComponentProps<typeof SwitchRow>,
  'onChange' | 'saving'
> {
  save: (value: boolean) => Promise<unknown>;
}

/** A switch that the server keeps. It moves only once the change is saved. */
export function SavedSwitch({save, ...row}: Props): ReactElement {
  const [saving, setSaving] = useState(false);
  const change = async (value: boolean): Promise<void> => {
    setSaving(true);
    await followWrite(save(value));
    setSaving(false);
  };
  return <SwitchRow {...row} saving={saving} onChange={change} />;
}
