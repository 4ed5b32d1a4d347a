import type { Address } from '@/domain/api-types';
import { i18n } from '@/i18n';

/** House numbers are interpolated along the block, so the address is given as "Near …". */
export function formatAddress(address: Address | null): string {
  if (!address?.address) return i18n.t('location.noAddress');
  return i18n.t('location.near', { address: address.address });
}

export function formatDistrict(district: number | null | undefined): string | null {
  return district ? i18n.t('common.district', { district }) : null;
}
