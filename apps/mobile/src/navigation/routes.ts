import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Exception, Invitation, SignerRole } from '@tiedown/domain';

/** A driver has Today and ActiveMove, the other roles Board, LiveMap and Events. */
export type TabParamList = {
  Today: undefined;
  ActiveMove: undefined;
  Board: undefined;
  LiveMap: undefined;
  Events: undefined;
  Messages: undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Signed out
  SignIn: undefined;
  ForgotPassword: { email: string };
  CodeSignIn: { email: string; isPasswordReset?: boolean };
  CreateOrganisation: undefined;

  // Every role
  PhotoViewer: { moveId: string; photoIds: string[]; index: number };
  SyncStatus: undefined;
  Thread: { userId: string; messageId?: string };
  Notifications: undefined;
  Documents: { moveId: string };
  Profile: undefined;
  Settings: undefined;
  ScannerHelp: undefined;
  ChangePassword: undefined;

  // Drivers and administrators
  MoveDetail: { moveId: string };
  Stop: { moveId: string; stopId: string };
  Scan: { moveId: string; stopId: string };
  Condition: { moveId: string; stopId: string; vehicleId: string };
  Signature: { moveId: string; stopId: string; signerRole?: SignerRole };
  Exception: {
    moveId: string;
    /** The default is the stop that the driver is checked in at. Null is no stop. */
    stopId?: string | null;
    vehicleId?: string;
    type?: Exception['type'];
    reasonCode?: NonNullable<Exception['reasonCode']>;
    description?: string;
  };
  ServiceRecord: { moveId: string; vehicleId: string; recordId?: string };
  Expense: { moveId?: string; expenseId?: string } | undefined;
  Expenses: undefined;

  // Dispatchers and administrators
  MoveForm:
    | {
        moveId?: string;
        /** Adds a drop-off for the vehicles of `moveId` that have none left. */
        isRedirect?: boolean;
        duplicateOfMoveId?: string;
        followUpOfMoveId?: string;
        failedItemId?: string;
      }
    | undefined;
  MoveReview: { moveId: string };
  Compose: { userId?: string } | undefined;
  ImportMoves: undefined;
  Export: undefined;

  // Administrators
  MyMoves: undefined;
  Users: undefined;
  InviteUser: { replacedInvitation: Invitation } | undefined;
  UserDetail: { userId: string };
  OrganisationSettings: { focusedField: 'supportPhone' | 'address' | 'truckHeightM' } | undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
