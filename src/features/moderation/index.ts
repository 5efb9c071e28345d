export * from './ActionSheet';
export * from './useAuthorActions';
