import type {
  JWSTransactionDecodedPayload,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import {planOfProduct} from '@group-fitness/domain/billing';
import {Refusal} from '../../platform/refusal';
import type {AppStoreSettings} from './settings';
import type {Purchase, Store} from './store';

export interface AppStore extends Store {
  /** Undefined for a notification about no subscription of ours. */
  readNotification: (signedPayload: string) => Promise<Purchase | undefined>;
}

function purchaseOf(
  transaction: JWSTransactionDecodedPayload,
): Purchase | undefined {
  const {
    originalTransactionId,
    productId = '',
    expiresDate,
    purchaseDate,
    signedDate,
    revocationDate,
  } = transaction;
  const plan = planOfProduct(productId);
  if (
    !plan ||
    !originalTransactionId ||
    !expiresDate ||
    !purchaseDate ||
    !signedDate
  )
    return undefined;
  return {
    store: 'appStore',
    reference: originalTransactionId,
    accountId: transaction.appAccountToken?.toLowerCase(),
    plan,
    storeProductId: productId,
    expiresAt: Math.min(expiresDate, revocationDate ?? Infinity),
    graceUntil: revocationDate === undefined ? undefined : 0,
    periodStart: purchaseDate,
    asOf: signedDate,
    recheckAt: null,
  };
}

export function createAppStore(settings: AppStoreSettings): AppStore {
  let verifier: SignedDataVerifier | undefined;

  async function verified<Result>(
    read: (by: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const apple = await import('@apple/app-store-server-library');
    verifier ??= new apple.SignedDataVerifier(
      settings.APP_STORE_ROOT_CERTIFICATES,
      settings.APP_STORE_CHECK_REVOCATION,
      settings.APP_STORE_ENVIRONMENT === 'Sandbox'
        ? apple.Environment.SANDBOX
        : apple.Environment.PRODUCTION,
      settings.APP_STORE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    );
    try {
      return await read(verifier);
    } catch (error) {
      if (!(error instanceof apple.VerificationException)) throw error;
      throw new Refusal(
        error.status === apple.VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
          ? 'unavailable'
          : 'receipt_invalid',
      );
    }
  }

  return {
    async verify(receipt) {
      const purchase = purchaseOf(
        await verified(by => by.verifyAndDecodeTransaction(receipt)),
      );
      if (!purchase) throw new Refusal('receipt_invalid');
      return purchase;
    },
    readNotification: signedPayload =>
      verified(async by => {
        const {data} = await by.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return undefined;
        const purchase = purchaseOf(
          await by.verifyAndDecodeTransaction(data.signedTransactionInfo),
        );
        if (!purchase || !data.signedRenewalInfo) return purchase;
        const renewal = await by.verifyAndDecodeRenewalInfo(
          data.signedRenewalInfo,
        );
        return {
          ...purchase,
          graceUntil:
            purchase.graceUntil ?? renewal.gracePeriodExpiresDate ?? 0,
        };
      }),
  };
}
