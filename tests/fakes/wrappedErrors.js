import { Platform } from 'react-native';

/** A native function's error, as Expo's modules pass it to JavaScript. `name` is as 'FileSystemFile.copy'. */
export function wrapped(name, { message, code }) {
  const text =
    Platform.OS === 'ios'
      ? `FunctionCallException: Calling the '${name.split('.')[1]}' function has failed (at ExpoModulesCore/AsyncFunctionDefinition.swift:123)\n→ Caused by: UnexpectedException: ${message} (at ExpoModulesCore/Promise.swift:12)`
      : `Call to function '${name}' has been rejected.\n→ Caused by: ${message}`;
  return Object.assign(new Error(text), /^ERR_/.test(code) && { code });
}
