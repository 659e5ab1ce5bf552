import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/controls/Button';
import {TribeSwitcher} from '../../components/overlays/TribeSwitcher';
import {useMe, useSelectedTribe} from '../../hooks/useMe';
import {selectTribe} from '../../services/signIn';

export function HomeSwitcher(): ReactElement | null {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  const {tribes} = useMe();
  const selected = useSelectedTribe();
  if (tribes.length === 0) return null;

  const actions: ButtonProps[] = [
    {label: t('joinWithCode'), onPress: () => navigation.navigate('JoinTribe')},
    {
      label: t('createATribe'),
      onPress: () => navigation.navigate('CreateTribe'),
    },
  ];
  const managed = [selected, ...tribes].find(
    tribe => tribe && hasAuthority(tribe, 'staff'),
  );
  if (managed) {
    actions.unshift({
      label: t('admin.title'),
      onPress: () => navigation.navigate('TribeAdmin', {tribeId: managed.id}),
    });
  }

  return (
    <TribeSwitcher
      tribes={tribes.map(({id, name, role}) => ({
        id,
        name,
        detail: t(`roles.${role}`),
      }))}
      selectedId={selected?.id ?? null}
      onSelect={selectTribe}
      onSelectAll={tribes.length > 1 ? () => selectTribe(null) : undefined}
      actions={actions}
    />
  );
}
