export * from './useCameraSession';
