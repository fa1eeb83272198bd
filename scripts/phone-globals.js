// What React Native and Expo add to bare Hermes, as far as the logic uses it. Add nothing that a phone lacks.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, {
  global: globalThis,
  self: globalThis,
  window: globalThis,
  TextDecoder,
  performance: { now: Date.now },
  // The workbook library only asks whether its input is one.
  Blob: class {},
});
