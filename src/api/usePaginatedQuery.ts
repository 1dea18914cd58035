export * from '@damla/common/api/usePaginatedQuery';
