import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {planIncludes} from '@group-fitness/domain/plans';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {SelectSheet} from '../../components/overlays/SelectSheet';

/** The tribes whose instructors I can write to. */
export function takingRequests(tribes: MyTribe[]): MyTribe[] {
  return tribes.filter(
    ({plan, role}) => planIncludes(plan, 'messages') && role !== 'owner',
  );
}

export function SendRequestButton({to}: {to: MyTribe[]}): ReactElement {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const write = (tribe: MyTribe | undefined): void => {
    setChoosing(false);
    if (tribe)
      navigation.navigate('Compose', {
        kind: 'request',
        id: tribe.id,
        to: tribe.name,
      });
  };

  return (
    <>
      <Button
        label={t('compose.request.title')}
        onPress={() => (to.length > 1 ? setChoosing(true) : write(to[0]))}
      />
      {choosing && (
        <SelectSheet
          title={t('feed.chooseTribe')}
          options={to.map(({id, name}) => ({value: id, label: name}))}
          onClose={() => setChoosing(false)}
          onSelect={chosen => write(to.find(({id}) => id === chosen))}
        />
      )}
    </>
  );
}
