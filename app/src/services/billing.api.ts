import type {Receipt, Subscription} from '@group-fitness/domain/api/billing';
import {read} from './reads';
import {request} from './request';

export const billingQuery = read('GET /me/billing');

export const sendReceipt = (body: Receipt): Promise<Subscription> =>
  request('POST /me/receipts', {body});
