export * from './catalogue.js';
export * from './reference.js';
export * from './unitPrice.js';
