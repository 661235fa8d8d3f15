import noop from 'lodash/noop';

export type KillSwitch = ReturnType<typeof createKillSwitch>;

/** Kills one simulated process between two writes. From then on its guarded calls never return. */
export function createKillSwitch() {
  let remainingWriteCount = Infinity;
  let isKilled = false;

  function guardCall<Arguments extends unknown[], Result>(
    call: (...args: Arguments) => Result | Promise<Result>,
  ) {
    return async (...args: Arguments) => (isKilled ? new Promise<never>(noop) : call(...args));
  }

  const guardWrite: typeof guardCall =
    (write) =>
    (...args) => {
      isKilled ||= remainingWriteCount === 0;
      remainingWriteCount -= 1;

      return guardCall(write)(...args);
    };

  return {
    guardCall,
    guardWrite,
    isKilled: () => isKilled,
    killAfterWrites: (writeCount: number) => {
      remainingWriteCount = writeCount;
    },
  };
}
