export * from './feature';
export * from './Slot';
