/** A phone in memory. `keychain` and `writtenFiles` show what it holds. */
export function memoryDevice() {
  const device = {
    keychain: null,
    writtenFiles: [],
    tokenStore: {
      read: async () => device.keychain,
      write: async tokens => {
        device.keychain = tokens;
      },
      clear: async () => {
        device.keychain = null;
      },
    },
    files: {
      share: jest.fn(async file => {
        device.writtenFiles.push(file);
      }),
      removeWrittenFiles: async () => {
        device.writtenFiles = [];
      },
    },
    cardCapture: { mountWidth: 360, toPng: jest.fn(async () => btoa('a picture')) },
    pickPhoto: jest.fn(async () => ({ outcome: 'picked', form: new FormData() })),
    hideSplash: jest.fn(async () => {}),
  };
  return device;
}
