import {v4} from 'uuid';
import type {newId as nativeNewId} from './newId';

export const newId: typeof nativeNewId = () => v4();
