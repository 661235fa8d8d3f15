import { userChangeSchema, type UserDetail } from '@tiedown/domain';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateUser } from '@/api/adminRequests';
import { pickChangedFields, useZodForm } from '@/components/Form';
import { showToast } from '@/components/Toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function useUserForm(user: UserDetail) {
  const { t } = useTranslation('admin');
  const { syncNow } = useSyncStatus();
  const [defaultValues] = useState(pick(user, 'displayName', 'phone', 'role'));
  const form = useZodForm(userChangeSchema, { defaultValues });

  const update = useApiMutation(updateUser, {
    onSuccess({ displayName: name, active }) {
      const accessChange = active ? 'reactivated' : 'deactivated';

      showToast(t(`user.saved.${active === user.active ? 'edited' : accessChange}`, { name }));
      void syncNow();
    },
  });

  /** Saves the edited fields, together with `active` if it is given. */
  function saveUser(active?: boolean): Promise<unknown> {
    return form.handleSubmit((values) =>
      update.mutate({ ...pickChangedFields(values, defaultValues), userId: user.id, active }),
    )();
  }

  return { form, update, saveUser };
}
