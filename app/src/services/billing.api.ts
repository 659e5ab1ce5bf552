import type {Receipt, Subscription} from '@group-fitness/domain/api/billing';
import {request} from './http';
import {read} from './reads';

export const billingQuery = read('GET /me/billing');

export const sendReceipt = (body: Receipt): Promise<Subscription> =>
  request('POST /me/receipts', {body, repeatable: true});
