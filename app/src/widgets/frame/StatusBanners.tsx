import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/layout/Banner';
import {useIsOnline} from '../../core/connection';
import {useDiskFailing} from '../../core/disk';
import {useNewVersion} from '../../core/newVersion';

export function StatusBanners(): ReactElement | null {
  const {t} = useTranslation('shell');
  const online = useIsOnline();
  const diskFailing = useDiskFailing();
  const {reload} = useNewVersion();

  if (diskFailing) return <Banner tint="danger" message={t('diskFailing')} />;
  if (!online)
    return (
      <Banner tint="warning" icon="cloud-off-outline" message={t('offline')} />
    );
  return reload ? (
    <Banner
      message={t('newVersion')}
      action={{label: t('reload'), onPress: reload}}
    />
  ) : null;
}
