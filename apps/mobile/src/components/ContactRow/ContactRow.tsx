import { CallButton } from '@/components/CallButton';
import { ListRow } from '@/components/ListRow';

interface ContactRowProps {
  name: string;
  /** Who this is to the driver, such as "Customer". */
  description: string;
  /** Adds a call button. */
  phone: string | null;
}

export function ContactRow({ name, description, phone }: ContactRowProps) {
  return (
    <ListRow
      icon="account-outline"
      title={name}
      subtitle={description}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}
