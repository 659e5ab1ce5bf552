import {zoneNames} from '@group-fitness/domain/time';
import {type ReactElement, useMemo} from 'react';
import {zonePlace} from '../../utils/format';
import {SelectField} from './SelectField';
import type {FieldProps} from './useFormField';

export function TimeZoneField(props: FieldProps): ReactElement {
  const options = useMemo(
    () =>
      zoneNames().map(zone => ({
        value: zone,
        label: zonePlace(zone),
        detail: zone,
      })),
    [],
  );

  return <SelectField {...props} options={options} />;
}
