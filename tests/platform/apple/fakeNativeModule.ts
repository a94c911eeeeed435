/** Installs a stand-in where `requireNativeModule` looks for the Swift module. */
export function installNativeModule(name, functions) {
  const emitter = new globalThis.expo.EventEmitter();
  const nativeModule = {
    ...functions,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    emit: (eventName) => emitter.emit(eventName),
  };
  globalThis.expo.modules[name] = nativeModule;
  return nativeModule;
}
