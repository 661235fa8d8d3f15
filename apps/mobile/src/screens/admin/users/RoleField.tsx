import { type Role, ROLES } from '@tiedown/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { RadioCards } from '@/components/RadioCards';
import { SectionHeader } from '@/components/SectionHeader';

const ROLE_ICONS: Record<Role, IconName> = {
  driver: 'steering',
  dispatcher: 'headset',
  admin: 'shield-account-outline',
};

/** The `role` field of the enclosing `FormProvider`. */
export function RoleField() {
  const { t } = useTranslation(['admin', 'common']);
  const { value, onChange } = useController<{ role: Role }>({ name: 'role' }).field;

  const options = ROLES.map((role) => ({
    value: role,
    label: t(`common:role.${role}`),
    description: t(`role.${role}`),
    icon: ROLE_ICONS[role],
  }));

  return (
    <>
      <SectionHeader title={t('role.label')} />
      <RadioCards label={t('role.label')} options={options} value={value} onChange={onChange} />
    </>
  );
}
