import type { ScreenProps } from '@/navigation/routes';

import { UserView } from './UserView';

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>) {
  return <UserView userId={route.params.userId} />;
}
