import type {Transfer} from '@group-fitness/domain/api/leaving';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {Banner} from '../../components/layout/Banner';
import {Card} from '../../components/layout/Card';
import {showToast} from '../../components/overlays/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useMe} from '../../hooks/useMe';
import {useRead} from '../../hooks/useRead';
import {useWrite} from '../../hooks/useWrite';
import {
  acceptTribe,
  endOffer,
  transfersQuery,
} from '../../services/leaving.api';

export function OfferCard({
  offer: {tribeId, tribeName: tribe, ownerName: name},
  onAnswered,
}: {
  offer: Transfer;
  onAnswered?: () => void;
}): ReactElement {
  const {t} = useTranslation(['leaving', 'plans']);
  const plan = t(`plans:names.${useMe().plan}`);
  const navigation = useNavigation();
  const [overQuota, setOverQuota] = useState(false);
  const decline = useWrite(endOffer, {onSuccess: onAnswered});
  const accept = useConfirmedWrite(acceptTribe, {
    question: {
      title: t('transfer.acceptQuestion', {tribe}),
      message: t('transfer.acceptHint', {name, plan}),
      confirmLabel: t('transfer.acceptConfirm'),
      destructive: false,
    },
    onSuccess() {
      showToast(t('transfer.accepted', {tribe}));
      onAnswered?.();
    },
    onRefusal: {plan_required: () => setOverQuota(true)},
  });

  return (
    <Card
      title={t('transfer.offered', {name, tribe})}
      subtitle={t('transfer.offeredHint')}>
      {overQuota && (
        <Banner
          tint="warning"
          message={t('transfer.overQuota')}
          action={{
            label: t('transfer.seePlans'),
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('transfer.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate(tribeId)}
        />
        <Button
          label={t('transfer.accept')}
          busy={accept.isPending}
          onPress={() => accept.ask(tribeId)}
        />
      </ButtonRow>
    </Card>
  );
}

export function TransferOffersCard(): ReactNode {
  const {data} = useRead(transfersQuery);
  return data?.items
    .filter(({toMe}) => toMe)
    .map(offer => <OfferCard key={offer.tribeId} offer={offer} />);
}
