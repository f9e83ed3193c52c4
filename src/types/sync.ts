import type { components } from './api.generated';

type Schemas = components['schemas'];

export type PushedRecord = Schemas['PushedRecord'];
export type ServerRecord = Schemas['ServerRecord'];
export type PushRequest = Schemas['PushRequest'];
export type PushResult = Schemas['PushResult'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
