import type { InapplicableStates } from './screenStates';

export const INAPPLICABLE_COMMON_STATES: InapplicableStates = {
  SignIn: [],
  ForgotPassword: [],
  CodeSignIn: [],
  CreateOrganisation: [],
  Messages: [],
  Thread: [],
  Compose: [],
  Notifications: [],
  More: [],
  SyncStatus: [],
  Settings: [],
  ScannerHelp: [],
  Profile: [],
  ChangePassword: [],
  Users: [],
  InviteUser: [],
  UserDetail: [],
  OrganisationSettings: [],
};
