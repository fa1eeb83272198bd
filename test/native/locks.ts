// expo-secure-store, expo-local-authentication and expo-screen-capture, as far as the app uses them.

const fresh = () => ({
  secrets: new Map<string, string>(),
  secretsFail: false,
  hasPasscode: true,
  /** Whether whoever holds the phone is recognised. It may act out what happens while the phone asks. */
  recognises: async (): Promise<boolean> => true,
  timesAsked: 0,
  isHiddenInSwitcher: false,
  captureKeys: new Set<string>(),
});

export const security = fresh();
export const resetSecurity = () => Object.assign(security, fresh());

function secrets() {
  if (security.secretsFail) throw new Error('The keystore is unavailable');
  return security.secrets;
}

export const secureStore = {
  getItemAsync: async (name: string) => secrets().get(name) ?? null,
  setItemAsync: async (name: string, value: string) => void secrets().set(name, value),
  deleteItemAsync: async (name: string) => void secrets().delete(name),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => (security.hasPasscode ? 1 : 0),
  async authenticateAsync() {
    security.timesAsked += 1;
    return { success: security.hasPasscode && (await security.recognises()) };
  },
};

export const screenCapture = {
  enableAppSwitcherProtectionAsync: async () => void (security.isHiddenInSwitcher = true),
  disableAppSwitcherProtectionAsync: async () => void (security.isHiddenInSwitcher = false),
  async preventScreenCaptureAsync(key: string) {
    if (!security.captureKeys.has(key)) security.isHiddenInSwitcher = true;
    security.captureKeys.add(key);
  },
  async allowScreenCaptureAsync(key: string) {
    security.captureKeys.delete(key);
    if (security.captureKeys.size === 0) security.isHiddenInSwitcher = false;
  },
};
