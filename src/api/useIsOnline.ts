export * from '@damla/common/api/useIsOnline';
