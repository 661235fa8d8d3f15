import { useNavigation } from '@react-navigation/native';
import { canDispatch, canDrive } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSupportCall } from '@/hooks/useSupportCall';

import type { MenuItem } from './MenuGrid';

/** Lists the destinations under More that the user's role can open. */
export function useMenuItems(): MenuItem[] {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const supportCall = useSupportCall();
  const isAdmin = role === 'admin';

  return compact<MenuItem>([
    isAdmin && {
      icon: 'account-group-outline',
      label: t('users'),
      onPress: () => navigation.navigate('Users'),
    },
    isAdmin && {
      icon: 'office-building-cog-outline',
      label: t('organisationSettings'),
      onPress: () => navigation.navigate('OrganisationSettings'),
    },
    isAdmin && {
      icon: 'truck-outline',
      label: t('myMoves'),
      onPress: () => navigation.navigate('MyMoves'),
    },
    canDrive(role) && {
      icon: 'receipt-text-outline',
      label: t('expenses'),
      onPress: () => navigation.navigate('Expenses'),
    },
    canDispatch(role) && {
      icon: 'tray-arrow-down',
      label: t('importMoves'),
      onPress: () => navigation.navigate('ImportMoves'),
    },
    canDispatch(role) && {
      icon: 'tray-arrow-up',
      label: t('export'),
      onPress: () => navigation.navigate('Export'),
    },
    supportCall,
    { icon: 'cog-outline', label: t('settings'), onPress: () => navigation.navigate('Settings') },
    canDrive(role) && {
      icon: 'bluetooth',
      label: t('scannerHelp'),
      onPress: () => navigation.navigate('ScannerHelp'),
    },
    {
      icon: 'account-circle-outline',
      label: t('profile'),
      onPress: () => navigation.navigate('Profile'),
    },
  ]);
}
