export {expect} from '@playwright/test';
export * from './api';
export * from './app';
export * from './camera';
export * from './fixtures';
export * from './server';
export * from './signInScreens';
export * from './strings';
