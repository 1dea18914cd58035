export * from '@damla/common/backoff';
