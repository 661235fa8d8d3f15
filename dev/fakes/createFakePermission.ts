import type { PermissionStatus } from '@/device/permission/types';

type Answer = 'granted' | 'denied';

/** Starts as granted. */
export function createFakePermission() {
  let status: PermissionStatus = 'granted';
  let promptAnswer: Answer = 'granted';

  return {
    getStatus: () => Promise.resolve(status),

    request: () => {
      if (status === 'undetermined') status = promptAnswer;

      return Promise.resolve(status);
    },

    getCurrentStatus: () => status,
    isGranted: () => status === 'granted',

    /** `answer` is what the user chooses in the system prompt of an undetermined permission. */
    setStatus(nextStatus: PermissionStatus, answer: Answer = 'granted') {
      status = nextStatus;
      promptAnswer = answer;
    },
  };
}
