export * from './launchpad-layout';
