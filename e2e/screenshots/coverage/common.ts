import type { InapplicableStates } from './screenStates';

export const INAPPLICABLE_COMMON_STATES: InapplicableStates = {
  SignIn: ['loading', 'empty', 'denied'],
  ForgotPassword: ['loading', 'empty', 'denied'],
  // It is empty for an address that has no invitation.
  CodeSignIn: ['loading', 'denied'],
  CreateOrganisation: ['loading', 'empty', 'denied'],
  // Messages arrive without the notification permission.
  Messages: ['denied'],
  Thread: ['denied'],
  Compose: ['denied'],
  Notifications: ['saving', 'validation'],
  More: ['empty', 'denied', 'saving', 'validation'],
  SyncStatus: ['denied', 'validation'],
  // Its texts are fixed, and each setting is kept on the phone and applies at once.
  Settings: ['loading', 'empty', 'offline', 'saving', 'validation', 'long'],
  ScannerHelp: ['loading', 'empty', 'error', 'offline', 'denied', 'saving'],
  Profile: ['loading', 'empty', 'denied'],
  ChangePassword: ['empty', 'denied', 'long'],
  Users: ['denied', 'validation'],
  InviteUser: ['loading', 'empty', 'denied'],
  UserDetail: ['empty', 'denied'],
  OrganisationSettings: ['empty', 'denied'],
};
