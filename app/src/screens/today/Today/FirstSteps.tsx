import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/basics/IconDisc';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {useRead} from '../../../hooks/useRead';
import {overviewQuery} from '../../../services/tribes.api';

const STEPS = [
  {key: 'hasClass', tab: 'schedule', icon: 'calendar-plus'},
  {key: 'hasStudent', tab: 'members', icon: 'account-plus-outline'},
  {key: 'hasCheckIn', tab: 'attendance', icon: 'account-check-outline'},
] as const;

/** For a new tribe's owner, until all three are done. */
export function FirstSteps({tribe}: {tribe: MyTribe}): ReactNode {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const done = useRead(overviewQuery(tribe.id)).data?.firstSteps;
  if (!done || STEPS.every(({key}) => done[key])) return null;

  return (
    <Card title={t('staff.steps.title', {name: tribe.name})}>
      <Rows>
        {STEPS.map(({key, tab, icon}) => (
          <ListRow
            key={key}
            leading={
              done[key] ? (
                <IconDisc icon="check" tint="success" />
              ) : (
                <IconDisc icon={icon} />
              )
            }
            title={t(`staff.steps.${key}.title`)}
            subtitle={t(
              done[key] ? 'staff.steps.done' : `staff.steps.${key}.hint`,
            )}
            onPress={
              done[key]
                ? undefined
                : () =>
                    navigation.navigate('TribeAdmin', {tribeId: tribe.id, tab})
            }
          />
        ))}
      </Rows>
    </Card>
  );
}
