import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRead} from '../../../hooks/useRead';
import {transfersQuery} from '../../../services/leaving.api';
import {SubjectScreen} from '../../../widgets/frame/SubjectScreen';
import {OfferCard} from '../../../widgets/leaving/TransferOffersCard';

export function OfferScreen({
  route: {params},
}: StaticScreenProps<{tribeId: string}>): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    <SubjectScreen title={t('subjects.offer')} query={useRead(transfersQuery)}>
      {({items}) => {
        const offer = items.find(
          ({tribeId, toMe}) => toMe && tribeId === params.tribeId,
        );
        return (
          offer && (
            <OfferCard offer={offer} onAnswered={() => navigation.goBack()} />
          )
        );
      }}
    </SubjectScreen>
  );
}
