export * from '@damla/common/api/ApiError';
