export * from '@damla/common/checksum';
