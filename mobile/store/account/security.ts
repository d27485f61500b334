import { changePassword, endAllSessions, endSession, listSessions } from '@hometown-tax/contract';
import { defineMutation, defineQuery } from '../api';

export const devicesQuery = defineQuery(listSessions, { tags: ['Sessions'] });
export const deviceSignOut = defineMutation(endSession, { invalidates: ['Sessions'] });
export const signOutEverywhere = defineMutation(endAllSessions);
export const passwordChange = defineMutation(changePassword, { invalidates: ['Sessions'] });
