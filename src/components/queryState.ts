export * from '@damla/common/api/queryState';
