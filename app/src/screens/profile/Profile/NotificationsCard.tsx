import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {Rows} from '../../../components/layout/Rows';
import {openSettings} from '../../../device/openSettings';
import {useWrite} from '../../../hooks/useWrite';
import {
  askForPermission,
  saveReminderSettings,
  useReminderState,
} from '../../../services/reminders';

const KINDS = ['beforeClass', 'afterClass', 'streakAtRisk'] as const;

export function NotificationsCard(): ReactNode {
  const {t} = useTranslation('progress');
  const {settings, permission} = useReminderState();
  const save = useWrite(saveReminderSettings);
  if (!settings) return null;

  return (
    <Card
      title={t('reminders.title')}
      subtitle={openSettings ? undefined : t('reminders.browser')}>
      {permission === 'denied' && <DeniedBanner />}
      {permission === 'undecided' && (
        <Banner
          tint="info"
          icon="bell-outline"
          message={t('reminders.undecided')}
          action={{label: t('reminders.allow'), onPress: askForPermission}}
        />
      )}
      <Rows>
        {KINDS.map(kind => (
          <SwitchRow
            key={kind}
            label={t(`reminders.${kind}.label`)}
            hint={t(`reminders.${kind}.hint`)}
            value={settings[kind]}
            onChange={on => save.mutate({...settings, [kind]: on})}
          />
        ))}
      </Rows>
    </Card>
  );
}

function DeniedBanner(): ReactElement {
  const {t} = useTranslation('progress');
  return (
    <Banner
      tint="warning"
      icon="bell-off-outline"
      message={t(
        openSettings ? 'reminders.denied' : 'reminders.deniedInBrowser',
      )}
      action={
        openSettings
          ? {
              label: t('reminders.openSettings'),
              onPress: () => openSettings?.('notifications'),
            }
          : undefined
      }
    />
  );
}
