export { ZONE_NAMES as zones } from '@tiedown/domain';
