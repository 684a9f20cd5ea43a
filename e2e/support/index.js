export { expect } from '@playwright/test';

export * from './builders';
export * from './fixtures';
export * from './screenshots';
export * from './server';
