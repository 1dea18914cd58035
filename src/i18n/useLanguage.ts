export * from '@damla/common/useLanguage';
