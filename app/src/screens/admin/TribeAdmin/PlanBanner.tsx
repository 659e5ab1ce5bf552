import type {MyTribe} from '@group-fitness/domain/api/tribes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/layout/Banner';
import {useAdminLinks} from '../../../widgets/admin/useAdminLinks';

interface Props {
  tribe: MyTribe;
  readOnly: boolean;
}

export function PlanBanner({tribe, readOnly}: Props): ReactElement | null {
  const {t} = useTranslation('tribes');
  const {plans} = useAdminLinks(tribe);
  if (!readOnly && !tribe.frozen) return null;

  return (
    <Banner
      tint="warning"
      icon="lock-outline"
      title={t('admin.readOnly')}
      message={t(readOnly ? 'admin.lapsed' : 'admin.frozen')}
      action={plans}
    />
  );
}
