export { noOtherTabs as tabChannel } from '@/lib/sync/ports';
