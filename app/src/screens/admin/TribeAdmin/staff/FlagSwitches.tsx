import {
  PERMISSIONS,
  type Permission,
  type Permissions,
} from '@group-fitness/domain/permissions';
import {
  FEATURE_PLANS,
  planIncludes,
  type Plan,
} from '@group-fitness/domain/plans';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Rows} from '../../../../components/layout/Rows';
import {dotted} from '../../../../utils/format';
import {TAB_FEATURES} from '../../../../widgets/admin/adminTabs';

interface Props {
  plan: Plan;
  /** Draws one flag's switch with its words. */
  children: (
    flag: Permission,
    words: {label: string; hint: string},
  ) => ReactElement;
}

export function FlagSwitches({plan, children}: Props): ReactElement {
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
        <Fragment key={flag}>
          {children(flag, {
            label: t(`staff.flags.${flag}`),
            hint: dotted(t(`staff.flagHints.${flag}`), needs(flag)),
          })}
        </Fragment>
      ))}
    </Rows>
  );
}
