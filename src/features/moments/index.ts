export {getThumbnailName} from './clipFiles';
export * from './DiscardClipSheet';
export * from './limits';
export * from './MomentUploadProvider';
export * from './useMomentFeed';
export * from './useNewMomentCount';
export * from './usePostMoment';
export * from './useUploadStatus';
