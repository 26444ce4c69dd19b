export * from './action';
export * from './lists';
export * from './memo';
export * from './ranch';
export type { Change } from './tables';
