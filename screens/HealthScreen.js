export { default } from './SyncStatusScreen';
