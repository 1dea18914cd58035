export * from '@damla/common/toggleValue';
