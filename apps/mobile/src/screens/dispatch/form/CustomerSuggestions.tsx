import { formatPhone } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatEmailAddress, joinDetails } from '@/formatting';
import { useMoves } from '@/hooks/useMoves';

import { useMoveFormContext } from './moveFormValues';
import { type Customer, suggestCustomers } from './suggestCustomers';

const COPIED_FIELDS = ['customerName', 'customerPhone', 'customerEmail'] as const;

/** Offers the earlier customers that match the typed name. */
export function CustomerSuggestions() {
  const { t } = useTranslation('moveForm');
  const { control, formState, setValue } = useMoveFormContext();
  const customers = suggestCustomers(useMoves(), useWatch({ control, name: 'customerName' }));
  if (customers.length === 0) return null;

  /** An absent phone or email is copied too, or documents could go to another customer. */
  function applyCustomer(customer: Customer) {
    Keyboard.dismiss();
    for (const field of COPIED_FIELDS) {
      setValue(field, customer[field], { shouldValidate: formState.isSubmitted });
    }
  }

  return (
    <Card isPadded={false}>
      {customers.map((customer) => (
        <ListRow
          key={customer.customerName}
          icon="history"
          title={customer.customerName}
          subtitle={
            joinDetails([
              formatPhone(customer.customerPhone),
              customer.customerEmail && formatEmailAddress(customer.customerEmail),
            ]) || t('earlierCustomer')
          }
          onPress={() => applyCustomer(customer)}
        />
      ))}
    </Card>
  );
}
