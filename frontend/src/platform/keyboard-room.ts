/** On a phone, the app's root makes room for the keyboard. */
export function makeRoomForKeyboard(): void {}
