import type {components} from './schema.generated';

export type Schemas = components['schemas'];

export type RoundSnapshot = Schemas['RoundSnapshot'];
export type RoundEvent = Schemas['RoundEvent'];
export type RoundPlayer = Schemas['Player'];
export type RoundScore = Schemas['Score'];
export type Member = Schemas['Member'];
export type Role = Member['role'];
export type TermChange = Schemas['TermChange'];
export type ChatMessage = Schemas['ChatMessage'];
export type ChatPage = Schemas['ChatPage'];
