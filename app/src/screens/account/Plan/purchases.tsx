import type {Receipt} from '@group-fitness/domain/api/billing';
import {planOfProduct} from '@group-fitness/domain/billing';
import type {PaidPlan} from '@group-fitness/domain/plans';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {Loaded} from '../../../components/layout/Loaded';
import {showToast} from '../../../components/overlays/toast';
import {i18n} from '../../../core/i18n';
import type {Billing} from '../../../device/billing';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {sendReceipt} from '../../../services/billing.api';

const AFTER_PURCHASE = {
  onRefusal: {
    offline: () => showToast(i18n.t('plans:unconfirmed'), {kind: 'error'}),
  },
} as const;

async function redeem(receipts: Receipt[]): Promise<void> {
  const running = (await Promise.all(receipts.map(sendReceipt))).find(
    ({status}) => status !== 'expired',
  );
  if (running)
    showToast(
      i18n.t('plans:yours', {plan: i18n.t(`plans:names.${running.plan}`)}),
    );
  else showToast(i18n.t('plans:nothingToRestore'), {kind: 'info'});
}

export function Offer({
  billing,
  plan,
}: {
  billing: Billing;
  plan: PaidPlan;
}): ReactElement {
  const {t} = useTranslation('plans');
  const products = useRead({
    queryKey: ['storeProducts'],
    queryFn: () => billing.products(),
  });
  const buy = useWrite(async (id: string) => {
    const outcome = await billing.purchase(id);
    if (typeof outcome === 'object') await redeem([outcome]);
    else
      showToast(t(outcome), {kind: outcome === 'refused' ? 'error' : 'info'});
  }, AFTER_PURCHASE);

  return (
    <Loaded query={products} rows={1}>
      {all => {
        const product = all.find(({id}) => planOfProduct(id) === plan);
        return (
          product && (
            <>
              <Text variant="figure">{t('price', {price: product.price})}</Text>
              <Button
                label={t('choose', {plan: t(`names.${plan}`)})}
                busy={buy.isPending}
                onPress={() => buy.mutate(product.id)}
              />
              <Text variant="caption" centered>
                {t('renews')}
              </Text>
            </>
          )
        );
      }}
    </Loaded>
  );
}

export function RestoreButton({billing}: {billing: Billing}): ReactElement {
  const {t} = useTranslation('plans');
  const restore = useWrite(
    async () => redeem(await billing.restore()),
    AFTER_PURCHASE,
  );
  return (
    <Button
      variant="outline"
      label={t('restore')}
      busy={restore.isPending}
      onPress={() => restore.mutate()}
    />
  );
}
