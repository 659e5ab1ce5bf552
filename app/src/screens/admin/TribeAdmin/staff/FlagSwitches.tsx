import {PERMISSIONS, type Permissions} from '@group-fitness/domain/permissions';
import {
  FEATURE_PLANS,
  planIncludes,
  type Plan,
} from '@group-fitness/domain/plans';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../../components/controls/SwitchRow';
import {Rows} from '../../../../components/layout/Rows';
import {dotted} from '../../../../utils/format';
import {TAB_FEATURES} from '../../../../widgets/admin/adminTabs';

interface Props {
  plan: Plan;
  value: Permissions;
  onChange: (permissions: Permissions) => void;
}

export function FlagSwitches({plan, value, onChange}: Props): ReactElement {
  const {t} = useTranslation(['members', 'plans']);
  const needs = (flag: keyof Permissions): string | undefined => {
    const feature = TAB_FEATURES[flag];
    return feature && !planIncludes(plan, feature)
      ? t('staff.needsPlan', {plan: t(`plans:names.${FEATURE_PLANS[feature]}`)})
      : undefined;
  };
  return (
    <Rows>
      {PERMISSIONS.map(flag => (
        <SwitchRow
          key={flag}
          label={t(`staff.flags.${flag}`)}
          hint={dotted(t(`staff.flagHints.${flag}`), needs(flag))}
          value={value[flag]}
          onChange={granted => onChange({...value, [flag]: granted})}
        />
      ))}
    </Rows>
  );
}
