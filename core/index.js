export * from './accounts.js';
export * from './entryTypes.js';
export * from './fields.js';
export * from './limits.js';
export * from './merge.js';
export * from './records.js';
export * from './stamps.js';
export * from './text.js';
