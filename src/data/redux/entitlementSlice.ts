import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const entitlementSchema = z.object({
  active: z.boolean(),
  trial: z.boolean(),
  expiresAt: z.string().nullable(),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  store: z.enum(['apple', 'google']).nullable(),
  willRenew: z.boolean().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  trial: false,
  expiresAt: null,
  plan: null,
  store: null,
  willRenew: null,
};

/** The server's last answer, stored so that a subscriber can record with no signal. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementReceived: (_state, {payload}: PayloadAction<Entitlement>) =>
      payload,
  },
  selectors: {selectEntitlement: state => state},
});

export const {entitlementReceived} = entitlementSlice.actions;
export const {selectEntitlement} = entitlementSlice.selectors;

export function isEntitled({active, expiresAt}: Entitlement): boolean {
  return active && expiresAt !== null && Date.now() < Date.parse(expiresAt);
}
