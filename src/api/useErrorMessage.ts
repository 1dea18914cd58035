export * from '@damla/common/api/useErrorMessage';
