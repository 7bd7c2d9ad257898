export { REFUSALS as refusals } from '@sro/domain';
